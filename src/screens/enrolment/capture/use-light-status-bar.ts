import { useNavigation, useTheme } from '@react-navigation/native';
import { useEffect } from 'react';

/** Uses the screen's option, because iOS ignores `StatusBar` inside a native stack. */
export function useLightStatusBar(isEnabled: boolean): void {
  const navigation = useNavigation();
  const { dark: isDarkTheme } = useTheme();

  useEffect(() => {
    if (!isEnabled || isDarkTheme) {
      return;
    }
    navigation.setOptions({ statusBarStyle: 'light' });
    return () => navigation.setOptions({ statusBarStyle: 'dark' });
  }, [isDarkTheme, isEnabled, navigation]);
}
