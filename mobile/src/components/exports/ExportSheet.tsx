import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Progress } from '@/components/ui/Progress';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

/** The percentage done, or why there is no file. */
export type ExportState = number | { problem: string };

export function ExportSheet({ state, onClose }: { state: ExportState; onClose: () => void }) {
  const { t } = useTranslation();
  if (typeof state !== 'number') {
    return (
      <Sheet
        title={t('Not exported')}
        onClose={onClose}
        footer={<Button label={t('OK')} onPress={onClose} />}
      >
        <Banner tone="danger" text={state.problem} />
      </Sheet>
    );
  }
  const title = t('Exporting');
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button variant="outline" label={t('Cancel')} onPress={onClose} />}
    >
      <Text variant="total">{`${state}%`}</Text>
      <Progress label={title} value={state / 100} />
    </Sheet>
  );
}
