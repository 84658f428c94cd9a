import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppStore, StoreState } from './store';

export const useStoreDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useStoreSelector = useSelector.withTypes<StoreState>();

/** For asynchronous handlers, which need the state as it is after each `await`. */
export const useAppStore = useStore.withTypes<AppStore>();
