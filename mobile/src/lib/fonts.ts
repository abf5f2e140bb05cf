import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';

const fonts = { PlusJakartaSans_500Medium, PlusJakartaSans_700Bold, SpaceGrotesk_700Bold, ...Feather.font };

/** If they fail, the till works in the system's fonts. */
export const loadFonts = () => loadAsync(fonts).catch(() => {});
