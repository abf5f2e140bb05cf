import { id } from '@point-sale/core/fields';
import { archiveRate } from '@point-sale/till/tax/rates';
import type { RateView } from '@point-sale/till/tax/set-up';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '@/components/form/Form';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { notify } from '@/stores/feedback';
import { RateField } from './RateSelect';
import { usePricePreview } from './usePricePreview';

const schema = z.object({ replacedById: id.nullable() });

interface ArchiveSheetProps {
  rate: Pick<RateView, 'id' | 'name' | 'inUse' | 'archivedCount'>;
  onArchived: () => void;
  onClose: () => void;
}

export function ArchiveSheet({ rate, onArchived, onClose }: ArchiveSheetProps) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const agreesToPrices = usePricePreview();
  const form = useZodForm(schema, { replacedById: null }, async ({ replacedById }) => {
    if (!(await agreesToPrices({ taxRate: { id: rate.id, archived: true, replacedById } }))) return;
    await archiveRate(operator, rate.id, replacedById);
    notify(t('{{name}} archived.', { name: rate.name }));
    onArchived();
  });
  return (
    <FormSheet
      form={form}
      title={t('Archive {{name}}', { name: rate.name })}
      submitLabel={t('Archive')}
      onClose={onClose}
    >
      <Text>
        {rate.inUse
          ? t(
              'Every product and default that uses it will use its replacement. Past sales and reports keep it.',
            )
          : t('Nothing uses it. Past sales and reports keep it.')}
      </Text>
      {rate.archivedCount > 0 && (
        <Text>
          {t('{{count}} archived products use it.', {
            count: rate.archivedCount,
            defaultValue_one: '1 archived product uses it.',
          })}
        </Text>
      )}
      {rate.inUse && <RateField form={form} name="replacedById" label={t('Replaced by')} except={rate.id} />}
    </FormSheet>
  );
}
