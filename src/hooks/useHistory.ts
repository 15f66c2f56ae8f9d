import { useEffect, useState } from 'react';

import type { ReplacementEvent } from '@/core/replacement';
import type { Spare } from '@/core/spare';
import { useStores } from '@/providers/StoresProvider';

interface HistoryState {
  status: 'loading' | 'loaded' | 'failed';
  events: readonly ReplacementEvent[];
}

/** Reloads when `spare` changes, which includes every replacement and undo. */
export function useHistory(spare: Spare): HistoryState & { retryLoad: () => void } {
  const { commands } = useStores();
  const [state, setState] = useState<HistoryState>({ status: 'loading', events: [] });
  const [attemptCount, setAttemptCount] = useState(1);

  // The command queue resolves reads in order, so a stale result cannot arrive last.
  useEffect(() => {
    commands.listEvents(spare.id).then(
      (events) => setState({ status: 'loaded', events }),
      () => setState({ status: 'failed', events: [] }),
    );
  }, [commands, spare, attemptCount]);

  return { ...state, retryLoad: () => setAttemptCount(attemptCount + 1) };
}
