import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, usePalette, type ForegroundColor } from '@/ui/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ForegroundColor;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const palette = usePalette();
  return <NativeText {...props} style={[typography[variant], { color: palette[color] }, style]} />;
}
