import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';

import type { Spare } from '@/core/spare';
import { useSpares } from '@/hooks/useSpares';

const FREEZE_TIMEOUT_MS = 2000;

type RowSelector = (sparesByName: readonly Spare[]) => readonly Spare[];

interface Snapshot {
  rows: readonly Spare[];
  selectRows: RowSelector;
}

export interface FrozenRows {
  rows: readonly Spare[];
  /** Keeps the current members and order until `FREEZE_TIMEOUT_MS` after the last call. */
  freezeRows: () => void;
}

/**
 * Stops a list from reordering between stepper taps, where the next tap would hit another spare.
 * Frozen rows still show current values. A new `selectRows` takes effect immediately.
 */
export function useFrozenRows(selectRows: RowSelector): FrozenRows {
  const spares = useSpares();
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);

  const rows = useMemo(() => {
    if (snapshot?.selectRows !== selectRows) return selectRows(spares);
    const sparesById = new Map(spares.map((spare) => [spare.id, spare]));
    return snapshot.rows.flatMap(({ id }) => sparesById.get(id) ?? []);
  }, [snapshot, selectRows, spares]);

  // Read through a ref so that freezeRows keeps its identity and memoized rows do not re-render.
  const displayed = useRef<Snapshot>({ rows, selectRows });
  useLayoutEffect(() => {
    displayed.current = { rows, selectRows };
  }, [rows, selectRows]);
  const freezeRows = useCallback(() => setSnapshot({ ...displayed.current }), []);

  useEffect(() => {
    if (!snapshot) return;
    const timer = setTimeout(() => setSnapshot(null), FREEZE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [snapshot]);

  return { rows, freezeRows };
}
