import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * While `isGuarded`, the header, Android's back button and iOS's swipe leave the screen only if
 * `confirmExit` resolves with true. Call the result to disable the guard before leaving on purpose.
 */
export function useExitGuard(isGuarded: boolean, confirmExit: () => Promise<boolean>): () => void {
  const navigation = useNavigation();
  const isGuardDisabled = useRef(false);

  usePreventRemove(isGuarded, async ({ data }) => {
    if (isGuardDisabled.current || (await confirmExit())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isGuardDisabled.current = true;
  };
}
