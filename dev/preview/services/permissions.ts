import { getPreviewState, subscribeToPreviewState, updatePreviewState } from '../preview-state';

const PERMISSION_NAMES = ['cameraPermission', 'notificationPermission'] as const;

type PermissionName = (typeof PERMISSION_NAMES)[number];

export function hasPermission(name: PermissionName): boolean {
  return getPreviewState()[name] === 'granted';
}

export function requestPermission(name: PermissionName): boolean {
  if (getPreviewState()[name] === 'undetermined') {
    updatePreviewState({ [name]: 'granted' });
  }
  return hasPermission(name);
}

/**
 * On a phone, a decided permission changes only in the system settings, and the app then returns
 * to the foreground. react-native-web derives that AppState event from `visibilitychange`.
 */
export function simulateForegroundOnPermissionChange(): void {
  let previousState = getPreviewState();
  subscribeToPreviewState(state => {
    const hasChanged = PERMISSION_NAMES.some(
      name => previousState[name] !== 'undetermined' && previousState[name] !== state[name],
    );
    previousState = state;
    if (hasChanged) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}
