import { useColorScheme } from 'react-native';
import theme from '@/constants/theme.json';
import { usePreferences } from '@/stores/preferences';

export type ColorName = keyof typeof theme.light;

export function useScheme(): 'light' | 'dark' {
  const system = useColorScheme();
  const choice = usePreferences((preferences) => preferences.theme);
  return choice === 'system' ? (system === 'dark' ? 'dark' : 'light') : choice;
}

/** For props that take a colour. Views use the classes of the same names. */
export const useColors = () => theme[useScheme()];
