import { useMemo, useSyncExternalStore } from 'react';
import {
  parsePreviewState,
  PREVIEW_STATE_KEY,
  type PreviewState,
  subscribeToPreviewState,
} from './preview-state';

export function usePreviewState(): PreviewState {
  const json = useSyncExternalStore(subscribeToPreviewState, () =>
    sessionStorage.getItem(PREVIEW_STATE_KEY),
  );
  return useMemo(() => parsePreviewState(json), [json]);
}
