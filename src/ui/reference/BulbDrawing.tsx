import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { DrawingName } from '@/core/reference/entry';
import { usePalette } from '@/ui/theme';

const SMALL_SCREW = 'M26 46h12v8l-4 4h-4l-4-4zM26 50h12M26 54h12';
const GLASS_NECK = 'M13 7c1 7 7 8 7 15M51 7c-1 7-7 8-7 15';

/** Side views, as path data in a 64 by 64 box. */
const PATHS: Record<DrawingName, string> = {
  screwBase: `${GLASS_NECK}M20 22h24v25l-7 7H27l-7-7zM18 30l28-3M18 37l28-3M18 44l28-3M28 54q4 6 8 0`,
  bayonetBase: `${GLASS_NECK}M20 22h24v28l-3 3H23l-3-3zM20 40h-5v4h5M44 40h5v4h-5M20 27h24M26 53v3h12v-3`,
  pinBase: 'M23 34V18a9 9 0 0 1 18 0v16zM22 34h20v9H22zM27 43v15M37 43v15M29 34V22l3-3 3 3v12',
  loopBase:
    'M23 32V17a9 9 0 0 1 18 0v15zM21 32h22v12H21zM24 44v10a2.5 2.5 0 0 0 5 0V44M35 44v10a2.5 2.5 0 0 0 5 0V44',
  twistLockBase:
    'M11 9h42v4c0 10-6 16-10 20v8l-3 4H24l-3-4v-8c-4-4-10-10-10-20zM11 13h42M21 33h22M26 45v6M38 45v6M23 51h6v5h-6zM35 51h6v5h-6z',
  tubeBase: 'M20 7v38h24V7M20 34h24M26 45v12M38 45v12M26 11v16',
  singlePinBase: 'M20 7v38h24V7M20 34h24M28 45v7a4 4 0 0 0 8 0v-7M26 11v16',
  plugInBase:
    'M21 35V11a4.5 4.5 0 0 1 9 0v24M34 35V11a4.5 4.5 0 0 1 9 0v24M17 35h30v10H17zM27 45v13h10V45M21 45v7M43 45v7',
  wedgeBase:
    'M24 39c-3-3-4-5-4-9V19a12 12 0 0 1 24 0v11c0 4-1 6-4 9v18H24zM24 39h16M29 57V45M35 57V45M29 39V24l3-3 3 3v15',
  pear: `M26 46c0-9-10-12-10-24a16 16 0 0 1 32 0c0 12-10 15-10 24${SMALL_SCREW}`,
  candle: `M26 46c-9-11-3-29 3-38q3-4 6 0c6 9 12 27 3 38${SMALL_SCREW}`,
  flame: `M26 46c-9-12-1-25 4-31 3-4 5-6 5-10 5 7 1 11 5 19 3 7 4 15-2 22${SMALL_SCREW}`,
  globe: `M26 46v-3a19 19 0 1 1 12 0v3${SMALL_SCREW}`,
  straightSided: `M26 46l-7-23a13.5 13.5 0 1 1 26 0l-7 23M30 40l-2-20M34 40l2-20${SMALL_SCREW}`,
  reflector: `M26 46v-7c0-8-13-10-13-21 0-13 38-13 38 0 0 11-13 13-13 21v7M13 18q19 5 38 0${SMALL_SCREW}`,
  parabolic: `M26 46l-2-9C16 32 12 25 11 16v-5q21-5 42 0v5c-1 9-5 16-13 21l-2 9M11 16h42M24 37h16${SMALL_SCREW}`,
  spotlight:
    'M9 14h46v4H9zM11 18c2 11 8 17 15 20v8h12v-8c7-3 13-9 15-20M29 46v8M35 46v8M22 18l6 15M32 18v15M42 18l-6 15',
  tubular: `M26 46l-2-4V14a8 8 0 0 1 16 0v28l-2 4M32 39V17${SMALL_SCREW}`,
  tube: 'M10 25h44v14H10zM16 25v14M48 25v14M10 29H5M10 35H5M54 29h5M54 35h5',
  ring: 'M26 53a23 23 0 1 1 12 0M26 43.5a14 14 0 1 1 12 0M26 42h12v13H26zM30 42v-4M34 42v-4',
  capsule: 'M24 38V19q0-7 6-8l2-4 2 4q6 1 6 8v19zM25 38v9h14v-9M29 47v10M35 47v10M29 38V23h6v15',
  linear: 'M13 27h38v10H13zM6 28h7v8H6zM51 28h7v8h-7zM13 32h9l3-2 4 4 4-4 4 4 3-2h11',
};

export function BulbDrawing({ name, size }: { name: DrawingName; size: number }): ReactNode {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-6 -6 76 76">
      <Rect x={-6} y={-6} width={76} height={76} rx={20} fill={palette.accentTint} />
      <Path
        d={PATHS[name]}
        fill="none"
        stroke={palette.accent}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}
