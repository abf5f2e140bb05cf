import { create } from 'zustand';
import { secrets } from '@/platform/secrets';

export type ThemeChoice = 'system' | 'light' | 'dark';

interface Preferences {
  theme: ThemeChoice;
  /** As last typed at sign-in. */
  serverAddress: string;
  email: string;
}

const KEY = 'preferences';

/** What this device remembers, whichever business it is signed in to. */
export const usePreferences = create<Preferences>(() => ({ theme: 'system', serverAddress: '', email: '' }));

export async function loadPreferences(): Promise<void> {
  usePreferences.setState(JSON.parse((await secrets.get(KEY)) ?? '{}') as Partial<Preferences>);
}

export async function savePreferences(edit: Partial<Preferences>): Promise<void> {
  usePreferences.setState(edit);
  await secrets.set(KEY, JSON.stringify(usePreferences.getState()));
}
