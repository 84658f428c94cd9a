import type { Theme } from '@react-navigation/native';
import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useStoreSelector } from '../redux/hooks';
import { THEMES } from '../themes/themes';

/** Also applies the preference to what the system draws: keyboard, share sheet, navigation bar. */
export function usePreferredTheme(): Theme {
  const appearance = useStoreSelector(state => state.preferences.appearance);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';

  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  return THEMES[appearance === 'system' ? systemScheme : appearance];
}
