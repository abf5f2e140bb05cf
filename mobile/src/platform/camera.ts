import { Linking } from 'react-native';

export const prepareBarcodeReader = async (): Promise<void> => {};

/** Null where the app cannot open the settings itself. */
export const openAppSettings: (() => Promise<void>) | null = () => Linking.openSettings();
