import type {
  Action,
  Store,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
  UnsubscribeListener,
} from '@reduxjs/toolkit';
import type { StoreServices } from '@/services/types';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

export type AppThunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  services: StoreServices,
) => Result;

export type AsyncAppThunk<Result = void> = AppThunk<Promise<Result>>;

export interface AppDispatch extends ThunkDispatch<
  RootState,
  StoreServices,
  UnknownAction
> {
  <Result>(thunk: AppThunk<Result>): Result;
  (action: Action<'listenerMiddleware/add'>): UnsubscribeListener;
}

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Cancels all work in flight and detaches the store from the services. */
  close(): void;
}

export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreServices
>;
