import { Stack } from 'expo-router';
import { stackOptions } from '@/constants/screens';
import { useSession } from '@/stores/session';

export const unstable_settings = { anchor: 'welcome' };

export default function SignedOutLayout() {
  const started = useSession((session) => session.started);
  return started && <Stack screenOptions={stackOptions} />;
}
