import { CameraView, useCameraPermissions, type BarcodeType } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Overlay } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { noteActivity } from '@/lib/activity';
import { openAppSettings, prepareBarcodeReader } from '@/platform/camera';

const barcodeTypes: BarcodeType[] = ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'qr'];
/** The camera reports a code for as long as it sees it. The same code counts again after this long out of view. */
const REPEAT_GAP = 1200;
const CORNERS = [
  'left-0 top-0 border-l-4 border-t-4',
  'right-0 top-0 border-r-4 border-t-4',
  'bottom-0 left-0 border-b-4 border-l-4',
  'bottom-0 right-0 border-b-4 border-r-4',
];

export interface ScannerProps {
  onCode: (code: string) => void;
  onClose: () => void;
}

function Viewfinder({ onCode, onClose, onBroken }: ScannerProps & { onBroken: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // On web the camera keeps the first callback that it was given.
  const handler = useRef(onCode);
  useEffect(() => void (handler.current = onCode));
  const last = useRef({ code: '', at: 0 });

  function onBarcodeScanned({ data: code }: { data: string }) {
    const isRepeat = code === last.current.code && Date.now() - last.current.at < REPEAT_GAP;
    last.current = { code, at: Date.now() };
    if (isRepeat) return;
    noteActivity();
    handler.current(code);
  }

  return (
    <Overlay title={t('Scan a barcode')} onClose={onClose}>
      <View className="flex-1 bg-black">
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes }}
          onBarcodeScanned={onBarcodeScanned}
          onMountError={onBroken}
        />
        <View className="flex-1 bg-black/60" />
        <View className="h-56 flex-row">
          <View className="flex-1 bg-black/60" />
          <View className="w-80">
            {CORNERS.map((corner) => (
              <View key={corner} className={`absolute h-10 w-10 border-white ${corner}`} />
            ))}
          </View>
          <View className="flex-1 bg-black/60" />
        </View>
        <View className="flex-1 bg-black/60" />
        <View
          className="flex-row items-center gap-4 bg-background px-4 pt-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <Text variant="label" className="flex-1">
            {t('Hold a barcode in the frame')}
          </Text>
          <Button label={t('Done')} onPress={onClose} />
        </View>
      </View>
    </Overlay>
  );
}

export function Scanner(props: ScannerProps) {
  const { t } = useTranslation();
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [camera, setCamera] = useState<'asking' | 'ready' | 'denied' | 'broken'>('asking');
  useEffect(() => {
    Promise.all([requestPermission(), prepareBarcodeReader()]).then(
      ([{ granted }]) => setCamera(granted ? 'ready' : 'denied'),
      () => setCamera('broken'),
    );
  }, [requestPermission]);

  if (camera === 'asking') return null;
  if (camera === 'ready') return <Viewfinder {...props} onBroken={() => setCamera('broken')} />;
  return (
    <Sheet title={t('Camera unavailable')} onClose={props.onClose}>
      <Text>
        {camera === 'denied'
          ? t('Point Sale may not use the camera. Allow it in settings to scan. Search still works.')
          : t('The camera did not start. Search still works.')}
      </Text>
      {camera === 'denied' && openAppSettings && (
        <Button label={t('Open settings')} onPress={openAppSettings} />
      )}
    </Sheet>
  );
}
