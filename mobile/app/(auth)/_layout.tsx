import { Stack } from 'expo-router';
import { stackOptions } from '@/constants/screens';

export const unstable_settings = { anchor: 'welcome' };

export default function SignedOutLayout() {
  return <Stack screenOptions={stackOptions} />;
}
