import { configureStore, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import {
  createGuardedStorage,
  createPersistConfig,
  type KeyValueStorage,
} from '@/storage/guardedStorage';
import { ledgerQueueSlice } from './ledgerQueueSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { unresolvedPaymentsSlice } from './unresolvedPaymentsSlice';

export function createAppStore(backend: KeyValueStorage) {
  const storage = createGuardedStorage(backend);

  // Each slice has its own storage key, so that a change to one does not rewrite the others.
  function persistSlice<State>(
    slice: { name: string; reducer: Reducer<State> },
    transientFields: (keyof State & string)[] = []
  ) {
    const config = { ...createPersistConfig(slice.name, storage), blacklist: transientFields };
    return persistReducer(config, slice.reducer);
  }

  const reducer = {
    ledgerQueue: persistSlice(ledgerQueueSlice),
    session: persistSlice(sessionSlice),
    settings: persistSlice(settingsSlice),
    unresolvedPayments: persistSlice(unresolvedPaymentsSlice, ['activeKeys']),
  };

  const store = configureStore({
    reducer,
    // These development checks traverse the entire ledger queue on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });

  return { store, persistor: persistStore(store), storage };
}

export type PersistedStore = ReturnType<typeof createAppStore>;
export type AppStore = PersistedStore['store'];
export type RootState = ReturnType<AppStore['getState']>;

/** Resolves once every persisted slice is loaded. Stays pending while a read awaits its retry. */
export function waitForRehydration({ persistor }: PersistedStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = persistor.subscribe(checkRehydration);
    function checkRehydration() {
      if (!persistor.getState().bootstrapped) return;
      unsubscribe();
      resolve();
    }
    checkRehydration();
  });
}
