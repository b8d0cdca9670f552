import {
  combineSlices,
  configureStore,
  type Action,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { ReplyCache } from '../api/replyCache';
import type { Device } from '../device/Device';
import { cartsSlice } from './cartsSlice';
import { preferencesSlice } from './preferencesSlice';
import { saleQueueSlice } from './saleQueueSlice';
import { sessionSlice } from './sessionSlice';
import { shiftsSlice } from './shiftsSlice';

const reducer = combineSlices(sessionSlice, preferencesSlice, saleQueueSlice, cartsSlice, shiftsSlice);

export type AppState = ReturnType<typeof reducer>;
type ThunkServices = { device: Device; replyCache: ReplyCache };
type AppDispatch = ThunkDispatch<AppState, ThunkServices, Action>;
export type AppThunk = ThunkAction<Promise<void>, AppState, ThunkServices, Action>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export function createStore(services: ThunkServices): AppStore {
  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument: services } }),
  });
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();
