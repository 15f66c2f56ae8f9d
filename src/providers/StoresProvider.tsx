import * as SplashScreen from 'expo-splash-screen';
import { createContext, use, useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { useServices } from '@/providers/ServicesContext';
import { loadStores, type Stores } from '@/state/stores';

export interface OpenFailureProps {
  error: unknown;
  onRetry: () => void;
}

interface StoresProviderProps {
  LoadingComponent: ComponentType;
  FailureComponent: ComponentType<OpenFailureProps>;
  children: ReactNode;
}

type OpenState =
  { status: 'opening' } | { status: 'failed'; error: unknown } | { status: 'open'; stores: Stores };

const StoresContext = createContext<Stores | null>(null);

/** Opens storage and loads it. `children` mount only after that succeeds. */
export function StoresProvider({
  LoadingComponent,
  FailureComponent,
  children,
}: StoresProviderProps): ReactNode {
  const { openStorage, generateId } = useServices();
  const [state, setState] = useState<OpenState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const pendingStores = openStorage().then((storage) => loadStores(storage, generateId));
    pendingStores
      .then((stores) => setState({ status: 'open', stores }))
      .catch((error: unknown) => setState({ status: 'failed', error }))
      .finally(() => SplashScreen.hide());

    return () => {
      // A failed attempt has already closed its connection.
      pendingStores.then(({ commands }) => commands.closeStorage()).catch(() => undefined);
    };
  }, [openStorage, generateId, attemptCount]);

  function retryOpen(): void {
    setState({ status: 'opening' });
    setAttemptCount(attemptCount + 1);
  }

  if (state.status === 'opening') return <LoadingComponent />;
  if (state.status === 'failed')
    return <FailureComponent error={state.error} onRetry={retryOpen} />;
  return <StoresContext value={state.stores}>{children}</StoresContext>;
}

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresProvider ancestor');
  return stores;
}
