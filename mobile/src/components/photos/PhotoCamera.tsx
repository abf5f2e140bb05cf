import { sleep } from '@point-sale/till/sleep';
import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Camera } from '@/components/scanner/Camera';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';

const FRAME_WAIT = 100;

/** A browser calls its camera ready before the first frame, so an early tap waits for that. */
async function takePicture(camera: CameraView, triesLeft = 50): Promise<{ uri: string }> {
  try {
    return await camera.takePictureAsync();
  } catch (error) {
    if ((error as { code?: string }).code !== 'ERR_CAMERA_NOT_READY' || triesLeft === 0) throw error;
    await sleep(FRAME_WAIT);
    return takePicture(camera, triesLeft - 1);
  }
}

interface PhotoCameraProps {
  onPhoto: (uri: string) => Promise<void>;
  onClose: () => void;
}

export function PhotoCamera({ onPhoto, onClose }: PhotoCameraProps) {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const shoot = useAction(async () => {
    const picture = camera.current && (await takePicture(camera.current));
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
