import type { Device, StreamRequest } from '@point-sale/till/ports';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import EventSource from 'react-native-sse';
import { askForRepair } from '@/stores/repair';
import { freeBytes } from './host-storage';
import { secrets } from './secrets';
import { openDatabase } from './sqlite';

function openStream({ url, headers, onEvent, onError }: StreamRequest) {
  // The library's own retries would repeat a stale token for ever, so the till reconnects instead.
  const source = new EventSource<'changes' | 'heartbeat'>(url, {
    headers,
    pollingInterval: 0,
    timeoutBeforeConnection: 0,
  });
  source.addEventListener('changes', () => onEvent('changes'));
  source.addEventListener('heartbeat', () => onEvent('heartbeat'));
  source.addEventListener('error', onError);
  return () => {
    source.removeAllEventListeners();
    source.close();
  };
}

/** The name in the device's settings, or that of the browser. */
export const deviceModel = (Constants.deviceName ?? '').slice(0, 80);

export const device: Device = {
  openDatabase,
  deleteDatabase: (name) => deleteDatabaseAsync(name),
  onDamage: askForRepair,
  freeBytes,
  isShortOfMemory: Platform.OS === 'web',
  openStream,
  secrets,
  now: () => Date.now(),
  elapsed: () => Math.floor(performance.now()),
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  sha256Hex: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
