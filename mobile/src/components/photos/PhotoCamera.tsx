import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Camera } from '@/components/scanner/Camera';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';

interface PhotoCameraProps {
  onPhoto: (uri: string) => Promise<void>;
  onClose: () => void;
}

export function PhotoCamera({ onPhoto, onClose }: PhotoCameraProps) {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const shoot = useAction(async () => {
    const picture = await camera.current?.takePictureAsync();
    if (picture) await onPhoto(picture.uri);
    onClose();
  });
  return (
    <Camera
      ref={camera}
      title={t('Take a photo')}
      withoutCamera={t('You can save without a photo.')}
      onCameraReady={() => setReady(true)}
      onClose={onClose}
      actions={
        <>
          <Button variant="outline" label={t('Cancel')} onPress={onClose} />
          <Button
            icon="camera"
            label={t('Capture')}
            disabled={!ready}
            busy={shoot.busy}
            onPress={shoot.run}
          />
        </>
      }
    />
  );
}
