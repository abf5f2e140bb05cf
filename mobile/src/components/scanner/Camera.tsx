import { CameraView, useCameraPermissions, type CameraViewProps } from 'expo-camera';
import { use, useEffect, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { BehindLock, Overlay } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { prepareBarcodeReader } from '@/platform/camera';
import { openAppSettings } from '@/platform/host';

interface CameraProps extends Pick<
  CameraViewProps,
  'barcodeScannerSettings' | 'onBarcodeScanned' | 'onCameraReady'
> {
  ref?: Ref<CameraView>;
  title: string;
  /** What the user can do instead. */
  withoutCamera: string;
  actions: ReactNode;
  /** Drawn over the picture. */
  children?: ReactNode;
  onClose: () => void;
}

/** The camera, full screen, once it is allowed; otherwise what to do about it. */
export function Camera({ title, withoutCamera, actions, children, onClose, ...view }: CameraProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const locked = use(BehindLock);
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [state, setState] = useState<'asking' | 'ready' | 'denied' | 'broken'>('asking');
  useEffect(() => {
    Promise.all([requestPermission(), prepareBarcodeReader()]).then(
      ([{ granted }]) => setState(granted ? 'ready' : 'denied'),
      () => setState('broken'),
    );
  }, [requestPermission]);

  if (state === 'asking') return null;
  if (state !== 'ready') {
    const denial = openAppSettings
      ? t('Point Sale may not use the camera. Allow it in settings.')
      : t("The browser has no camera, or may not use it. Allow it in the browser's settings for this site.");
    return (
      <Sheet title={t('Camera unavailable')} onClose={onClose}>
        <Text>{state === 'denied' ? denial : t('The camera did not start.')}</Text>
        <Text tone="subtle">{withoutCamera}</Text>
        {state === 'denied' && openAppSettings && (
          <Button label={t('Open settings')} onPress={openAppSettings} />
        )}
      </Sheet>
    );
  }
  return (
    <Overlay title={title} onClose={onClose}>
      <View className="flex-1 bg-black">
        {!locked && (
          <CameraView style={StyleSheet.absoluteFill} onMountError={() => setState('broken')} {...view} />
        )}
        {children}
      </View>
      <View
        className="flex-row items-center gap-3 bg-background px-4 pt-4"
        style={{ paddingBottom: insets.bottom + 16 }}
      >
        <Text variant="label" className="flex-1">
          {title}
        </Text>
        {actions}
      </View>
    </Overlay>
  );
}
