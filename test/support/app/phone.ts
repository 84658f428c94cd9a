import { fireEvent } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  type AppStateStatus,
  BackHandler,
  Dimensions,
  useColorScheme,
} from 'react-native';
import { flushUpdates, runAndFlush } from './interactions';
import { listHostElements } from './queries';

export const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
export const INSETS = { top: 47, right: 3, bottom: 34, left: 5 };

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const backListeners = new Set<BackListener>();

export function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return {
    remove() {
      listeners.delete(listener);
    },
  };
}

/** Gives React Native's own Jest mocks the state and the listeners that they lack. */
export function resetPhone() {
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_, listener) => addListener(appStateListeners, listener));
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => addListener(backListeners, listener));
  setFontScale(1);
  setReducedMotion(false);
  setSystemColorScheme('light');
}

export function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...WINDOW, scale: 3, fontScale } });
}

export function setReducedMotion(isEnabled: boolean) {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isEnabled);
}

export function setSystemColorScheme(scheme: 'dark' | 'light') {
  jest.mocked(useColorScheme).mockReturnValue(scheme);
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await runAndFlush(() => appStateListeners.forEach(listener => listener(state)));
}

/** Moves the app to the background for `durationMs`, during which no timer fires. */
export async function suspendAndResumeApp(durationMs = 0) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

/** Resolves with false when no listener consumed the press, in which case Android exits the app. */
export async function pressAndroidBack() {
  const event = {} as Parameters<BackListener>[0];
  let isConsumed = false;
  await runAndFlush(() => {
    isConsumed = [...backListeners].reverse().some(listener => listener(event));
  });
  return isConsumed;
}

/** Sends the event with which react-native-screens ends iOS's back swipe. */
export async function swipeBack() {
  const topScreen = listHostElements('RNSScreen').at(-1)!;
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  await fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
  await flushUpdates();
}

export function countStackScreens() {
  return listHostElements('RNSScreen').length;
}

export function listAnnouncements() {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([text]) => text);
}
