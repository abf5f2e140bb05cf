import type { BarcodeType } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useStableHandler } from '@/hooks/useStableHandler';
import { noteActivity } from '@/lib/activity';
import { Camera } from './Camera';

const barcodeTypes: BarcodeType[] = ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'qr'];
/** The camera reports a code for as long as it sees it. The same code counts again after this long out of view. */
const REPEAT_GAP = { ticks: 8, every: 200 };
const CORNERS = [
  'left-0 top-0 border-l-4 border-t-4',
  'right-0 top-0 border-r-4 border-t-4',
  'bottom-0 left-0 border-b-4 border-l-4',
  'bottom-0 right-0 border-b-4 border-r-4',
];

interface ScannerProps {
  onCode: (code: string) => void;
  onClose: () => void;
  /** For a code that is not a product's. */
  title?: string;
  withoutCamera?: string;
}

const Scrim = () => <View className="flex-1 bg-black/60" />;

export function Scanner({ onCode, onClose, title, withoutCamera }: ScannerProps) {
  const { t } = useTranslation();
  // On web the camera keeps the first callback that it was given.
  const handleCode = useStableHandler(onCode);
  // By code, because two codes in view are reported in turn. In ticks, not by the clock, so that
  // a busy tablet that missed some frames does not take the code for gone and add it twice.
  const seen = useRef({ tick: 0, codes: new Map<string, number>() });
  useEffect(() => {
    const timer = setInterval(() => seen.current.tick++, REPEAT_GAP.every);
    return () => clearInterval(timer);
  }, []);

  function onBarcodeScanned({ data: code }: { data: string }) {
    const { tick, codes } = seen.current;
    const isRepeat = tick - (codes.get(code) ?? -Infinity) < REPEAT_GAP.ticks;
    codes.set(code, tick);
    if (isRepeat) return;
    noteActivity();
    handleCode(code);
  }

  return (
    <Camera
      title={title ?? t('Scan a barcode')}
      withoutCamera={withoutCamera ?? t('Search still works.')}
      barcodeScannerSettings={{ barcodeTypes }}
      onBarcodeScanned={onBarcodeScanned}
      onClose={onClose}
      actions={<Button label={t('Done')} onPress={onClose} />}
    >
      <Scrim />
      <View className="h-56 flex-row">
        <Scrim />
        <View className="w-80">
          {CORNERS.map((corner) => (
            <View key={corner} className={`absolute h-10 w-10 border-white ${corner}`} />
          ))}
        </View>
        <Scrim />
      </View>
      <Scrim />
    </Camera>
  );
}
