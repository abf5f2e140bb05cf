import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useField, type Bound } from '@/components/form/Fields';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/Input';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { beforeSave } from '@/hooks/useZodForm';
import { Photo } from './Photo';
import { addPhoto } from './photo-library';
import { PhotoCamera } from './PhotoCamera';

/** A form field whose value is a photo's hash, or null. */
export function PhotoField<V extends FieldValues, O>({ form, name, label }: Bound<V, O> & { label: string }) {
  const { t } = useTranslation();
  const { till } = useShop().operator;
  const { value: hash, onChange, error } = useField({ form, name });
  const [open, setOpen] = useState<'camera' | 'photo' | null>(null);
  const close = () => setOpen(null);
  const keep = async (uri: string) => onChange(await addPhoto(till, uri));

  async function pick() {
    // The system's picker needs no permission, since it hands over only the chosen photo.
    const picked = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];
    if (picked) await keep(picked.uri);
  }
  const choose = useAction(() => beforeSave(form.control, pick()));

  return (
    <FieldFrame label={label} error={error}>
      <View className="flex-row gap-4">
        <Touchable
          label={hash ? t('View photo') : t('Add photo')}
          onPress={hash ? () => setOpen('photo') : () => choose.run()}
          className={`border border-outline ${hash ? '' : 'border-dashed'}`}
        >
          <Photo hash={hash} icon="image" className="h-[106px] w-[106px]" />
        </Touchable>
        <View className="flex-1 flex-row flex-wrap content-start gap-2">
          <Button variant="outline" icon="camera" label={t('Take photo')} onPress={() => setOpen('camera')} />
          <Button
            variant="outline"
            icon="image"
            label={t('Choose photo')}
            busy={choose.busy}
            onPress={choose.run}
          />
          {!!hash && <Button variant="ghost" label={t('Remove photo')} onPress={() => onChange(null)} />}
        </View>
      </View>
      {open === 'camera' && (
        <PhotoCamera onPhoto={(uri) => beforeSave(form.control, keep(uri))} onClose={close} />
      )}
      {open === 'photo' && (
        <Sheet title={label} onClose={close}>
          <Photo hash={hash} icon="image" whole className="aspect-square w-full" />
        </Sheet>
      )}
    </FieldFrame>
  );
}
