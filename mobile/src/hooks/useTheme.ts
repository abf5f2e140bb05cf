import { Appearance } from 'react-native';
import { create } from 'zustand';
import theme from '@/constants/theme.json';
import { usePreferences } from '@/stores/preferences';

// Read once and then only from events: a browser may drop the event of a change that a render has already read.
const useSystemScheme = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState({ colorScheme }));

export function useScheme(): 'light' | 'dark' {
  const system = useSystemScheme(({ colorScheme }) => colorScheme);
  const choice = usePreferences((preferences) => preferences.theme);
  return choice === 'system' ? (system === 'dark' ? 'dark' : 'light') : choice;
}

/** For props that take a colour. Views use the classes of the same names. */
export const useColors = () => theme[useScheme()];
