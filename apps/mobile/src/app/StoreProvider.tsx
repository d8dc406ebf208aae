import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useDevice } from '../device/DeviceContext';
import { restoreSession, suspendSession } from '../sync/session';
import { createStore } from '../sync/store';
import { features } from './features';

/** Creates the store and restores the stored session into it. A failure to restore reaches the error boundary. */
export function StoreProvider({ apiUrl, children }: { apiUrl: string; children: ReactNode }) {
  const device = useDevice();
  const [store] = useState(() => createStore({ apiUrl, device, features }));
  const [restoreError, setRestoreError] = useState<Error>();

  useEffect(() => {
    store.dispatch(restoreSession()).catch(setRestoreError);
    return () => void store.dispatch(suspendSession());
  }, [store]);

  if (restoreError) throw restoreError;
  return <Provider store={store}>{children}</Provider>;
}
