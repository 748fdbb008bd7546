import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import type { Workspace } from '../services/session/workspace';
import { INITIAL_SYNC_STATE } from '../services/sync/syncState';
import { databaseApi } from './databaseApi';
import { serverApi } from './serverApi';
import { sessionChanged, sessionSlice } from './sessionSlice';
import { syncSlice, syncStateChanged } from './syncSlice';

const reducer = combineSlices(sessionSlice, syncSlice, databaseApi, serverApi);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** The store stays empty until `connectStore` is called. */
export function createStore(services: Services): AppStore {
  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk every cached record at each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(databaseApi.middleware, serverApi.middleware),
    devTools: false,
  });
}

/** Keeps `store` in step with the session, until the returned function is called. */
export function connectStore(store: AppStore, { session }: Services): () => void {
  store.dispatch(sessionChanged(session.state));
  const unsubscribeFromStates = session.states.subscribe(state =>
    store.dispatch(sessionChanged(state)),
  );

  let disconnectWorkspace = connectWorkspace(store, session.workspace);
  const unsubscribeFromWorkspaces = session.workspaces.subscribe(workspace => {
    disconnectWorkspace();
    disconnectWorkspace = connectWorkspace(store, workspace);
  });
  return () => {
    unsubscribeFromStates();
    unsubscribeFromWorkspaces();
    disconnectWorkspace();
  };
}

function connectWorkspace({ dispatch }: AppStore, workspace: Workspace | null): () => void {
  dispatch(syncStateChanged(workspace?.engine.state ?? INITIAL_SYNC_STATE));
  const unsubscribers = [
    workspace?.engine.states.subscribe(state => dispatch(syncStateChanged(state))),
    workspace?.database.commits.subscribe(tables =>
      dispatch(databaseApi.util.invalidateTags([...tables])),
    ),
  ];
  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe?.());
    // No result of one workspace may be shown in another.
    dispatch(databaseApi.util.resetApiState());
    dispatch(serverApi.util.resetApiState());
  };
}
