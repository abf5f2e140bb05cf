import { AppState, Linking } from 'react-native';

/** The server that delivered the app. An installed app has none, and asks for the address. */
export const ownServerUrl: string | null = null;

/** Readies the app's surroundings before the database opens. Refuses if the till cannot run here. */
export const prepareHost = async (): Promise<void> => {};

/** A tablet has nothing to wait for, and needs its root component registered at once. */
export const onceHostIsPrepared = (work: () => void): void => work();

export function onReturnToApp(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** Input that the root view's touch handler does not see. A tablet has none. */
export const onOtherInput = (_listener: () => void) => () => {};

/** Null where the app cannot open the system's settings itself. */
export const openAppSettings: (() => Promise<void>) | null = () => Linking.openSettings();
