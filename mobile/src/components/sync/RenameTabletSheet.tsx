import { nameTabletRequest } from '@point-sale/core/access/api';
import { renameTablet, type Tablet } from '@point-sale/till/syncing/tablets';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';

const schema = nameTabletRequest.pick({ name: true });

export function RenameTabletSheet({ tablet, onClose }: { tablet: Tablet; onClose: () => void }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const form = useZodForm(schema, { name: tablet.name ?? '' }, ({ name }) =>
    renameTablet(operator, tablet.id, name).then(onClose),
  );
  return (
    <FormSheet
      title={t('Name tablet {{letters}}', { letters: tablet.letters })}
      form={form}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('Name')}
        hint={t('For example Front counter.')}
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}
