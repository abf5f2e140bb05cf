import type { ExportFormat } from '@point-sale/till/exports/document';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useExport, type BuildDocument } from './useExport';

interface ExportButtonsProps extends Pick<ButtonProps, 'variant' | 'large'> {
  build: BuildDocument;
  formats?: ExportFormat[];
}

/** A button for each format, which makes the file and opens the share sheet. */
export function ExportButtons({
  build,
  formats = ['xlsx', 'pdf'],
  variant = 'outline',
  large,
}: ExportButtonsProps) {
  const { t } = useTranslation();
  const { start, busy, dialog } = useExport();
  const labels = { xlsx: t('Excel'), pdf: t('PDF') };
  return (
    <View className="flex-row gap-2">
      {formats.map((format) => (
        <Button
          key={format}
          {...{ variant, large }}
          icon="share"
          label={labels[format]}
          busy={busy === format}
          onPress={() => void start(format, build)}
          className={large ? 'flex-1' : ''}
        />
      ))}
      {dialog}
    </View>
  );
}
