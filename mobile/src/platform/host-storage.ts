import { Paths } from 'expo-file-system';
import { create } from 'zustand';

export interface HostStorage {
  /** The host has not promised to keep the till's data. */
  mayErase: boolean;
  /** The host refused to keep the app itself, which then cannot start without the server. */
  needsServerToStart: boolean;
  /** A prompt to install the app, or where the user does that. Null once it is installed. */
  install: (() => Promise<unknown>) | 'homeScreen' | 'browserMenu' | null;
}

/** How safe the till is where it runs. A native app keeps everything. */
export const useHostStorage = create<HostStorage>(() => ({
  mayErase: false,
  needsServerToStart: false,
  install: null,
}));

export const freeBytes = async () => Paths.availableDiskSpace;
