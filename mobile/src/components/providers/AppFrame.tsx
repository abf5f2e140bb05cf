import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FeedbackOutlet } from '@/components/shared/FeedbackOutlet';
import { useColors } from '@/hooks/useTheme';
import { watchTouches } from '@/lib/activity';
import { LayerHost } from '@/platform/layers';
import { ThemeProvider } from './ThemeProvider';

const fill = { flex: 1 };

/** Keeps every screen themed, and clear of the system's bars and keyboard. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { background } = useColors();
  return (
    <View style={[fill, { backgroundColor: background }]}>
      <ThemeProvider>
        <LayerHost>
          <KeyboardAvoidingView behavior="padding" style={fill} {...watchTouches}>
            <SafeAreaView style={fill}>{children}</SafeAreaView>
            <FeedbackOutlet />
          </KeyboardAvoidingView>
        </LayerHost>
      </ThemeProvider>
    </View>
  );
}
