import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * While `isGuarded`, the header, Android's back button and iOS's swipe leave the screen only if
 * `confirmExit` resolves with true. Call the result to lift the guard before leaving on purpose.
 */
export function useExitGuard(isGuarded: boolean, confirmExit: () => Promise<boolean>): () => void {
  const navigation = useNavigation();
  const isLifted = useRef(false);

  usePreventRemove(isGuarded, async ({ data }) => {
    if (isLifted.current || (await confirmExit())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLifted.current = true;
  };
}
