import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import theme from '@/constants/theme.json';
import { usePreferences } from '@/stores/preferences';

// On web, useColorScheme subscribes again on every render and can miss a change.
function onAppearanceChange(listener: () => void) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function useScheme(): 'light' | 'dark' {
  const system = useSyncExternalStore(onAppearanceChange, Appearance.getColorScheme);
  const choice = usePreferences((preferences) => preferences.theme);
  return choice === 'system' ? (system === 'dark' ? 'dark' : 'light') : choice;
}

/** For props that take a colour. Views use the classes of the same names. */
export const useColors = () => theme[useScheme()];
