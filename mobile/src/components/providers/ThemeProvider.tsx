import Feather from '@expo/vector-icons/Feather';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { configureFonts, DefaultTheme as paper, PaperProvider } from 'react-native-paper';
import type { IconName } from '@/components/ui/Icon';
import theme from '@/constants/theme.json';
import { useScheme } from '@/hooks/useTheme';
import { usePreferences } from '@/stores/preferences';

const paperSettings = {
  // A browser draws a ripple on the thread that is saving what the press asked for. There a button dims instead.
  rippleEffectEnabled: Platform.OS !== 'web',
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Feather name={name as IconName} color={color} size={size} aria-hidden />
  ),
};

function themesFor(scheme: 'light' | 'dark') {
  const { background, foreground, primary, inverse, muted, subtle, outline, danger } = theme[scheme];
  const navigation = scheme === 'dark' ? DarkTheme : DefaultTheme;
  // Every colour that Paper's parts use here is replaced. Importing its dark theme would bundle the whole library.
  const colors = {
    ...paper.colors,
    primary,
    onPrimary: inverse,
    background,
    surface: background,
    onSurface: foreground,
    surfaceVariant: muted,
    surfaceDisabled: muted,
    onSurfaceDisabled: subtle,
    inverseSurface: primary,
    inverseOnSurface: inverse,
    inversePrimary: inverse,
    outline,
    error: danger,
  };
  return {
    paper: {
      ...paper,
      dark: scheme === 'dark',
      roundness: 1,
      colors,
      fonts: configureFonts({ config: { fontFamily: theme.fonts.body, fontWeight: 'normal' } }),
    },
    navigation: { ...navigation, colors: { ...navigation.colors, background } },
  };
}

/** Themes Tailwind, Paper and the navigator from the same tokens. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const scheme = useScheme();
  const choice = usePreferences((preferences) => preferences.theme);
  const themes = useMemo(() => themesFor(scheme), [scheme]);
  // The web needs the resolved scheme for its class. On a tablet that would stop the app following the system.
  useLayoutEffect(() => colorScheme.set(Platform.OS === 'web' ? scheme : choice), [scheme, choice]);

  return (
    <PaperProvider theme={themes.paper} settings={paperSettings}>
      <NavigationTheme value={themes.navigation}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </NavigationTheme>
    </PaperProvider>
  );
}
