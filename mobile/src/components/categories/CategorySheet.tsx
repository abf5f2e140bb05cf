import { category as categorySchema, type Category } from '@point-sale/core/catalog/schemas';
import { deleteCategory, saveCategory } from '@point-sale/till/catalog/categories';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { RateField } from '@/components/taxes/RateSelect';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { errorText } from '@/lib/errors';

const schema = categorySchema.pick({ name: true, defaultRateId: true });

interface CategorySheetProps {
  category?: Category;
  /** For those who cannot drag. */
  onMove: (places: number) => void;
  onClose: () => void;
}

export function CategorySheet({ category, onMove, onClose }: CategorySheetProps) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const form = useZodForm(schema, category ?? { name: '', defaultRateId: null }, async (edit) => {
    await saveCategory(operator, { ...edit, id: category?.id });
    onClose();
  });
  const remove = useAction(
    (id: string) => deleteCategory(operator, id).then(onClose),
    (error) => form.setError('root', { message: errorText(error) }),
  );
  return (
    <FormSheet form={form} title={category ? t('Edit category') : t('New category')} onClose={onClose}>
      <TextField form={form} name="name" label={t('Name')} autoFocus={!category} />
      <RateField
        form={form}
        name="defaultRateId"
        label={t('Default tax rate')}
        noneLabel={t('Same as the store')}
        hint={t('For its products that have no rate of their own.')}
      />
      {category && (
        <View className="flex-row flex-wrap gap-3">
          <Button variant="outline" icon="arrow-up" label={t('Move up')} onPress={() => onMove(-1)} />
          <Button variant="outline" icon="arrow-down" label={t('Move down')} onPress={() => onMove(1)} />
          <Button
            variant="danger"
            label={t('Delete')}
            busy={remove.busy}
            onPress={() => remove.run(category.id)}
          />
        </View>
      )}
    </FormSheet>
  );
}
