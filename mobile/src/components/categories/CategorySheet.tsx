import { category as categorySchema, type Category } from '@point-sale/core/catalog/schemas';
import {
  deleteCategory,
  moveCategory,
  requireEmptyCategory,
  saveCategory,
} from '@point-sale/till/catalog/categories';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { RateField } from '@/components/taxes/RateSelect';
import { usePricePreview } from '@/components/taxes/usePricePreview';
import { Button, IconButton } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { errorText } from '@/lib/errors';

const schema = categorySchema.pick({ name: true, defaultRateId: true });

/** For those who cannot drag. */
function Position({ id, categories }: { id: string; categories: Category[] }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const move = useAction((places: number) => moveCategory(operator, id, places));
  const [place, total] = [categories.findIndex((other) => other.id === id) + 1, categories.length];
  return (
    <FieldFrame label={t('Position')}>
      <View className="flex-row items-center gap-3">
        <IconButton
          icon="arrow-up"
          label={t('Move up')}
          disabled={place === 1}
          onPress={() => move.run(-1)}
        />
        <Text variant="strong" aria-live="polite">
          {t('{{place}} of {{total}}', { place, total })}
        </Text>
        <IconButton
          icon="arrow-down"
          label={t('Move down')}
          disabled={place === total}
          onPress={() => move.run(1)}
        />
      </View>
    </FieldFrame>
  );
}

interface CategorySheetProps {
  /** None for a new one. */
  category?: Category;
  categories: Category[];
  onClose: () => void;
}

export function CategorySheet({ category, categories, onClose }: CategorySheetProps) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const agreesToPrices = usePricePreview();
  const form = useRecordForm(
    schema,
    { record: category ?? { name: '', defaultRateId: null }, isNew: !category },
    async (changed) => {
      const changesDefault = category && changed.defaultRateId !== undefined;
      if (changesDefault && !(await agreesToPrices({ category: { ...changed, id: category.id } }))) return;
      await saveCategory(operator, { ...changed, id: category?.id });
      onClose();
    },
  );
  const remove = useAction(
    async (id: string) => {
      await requireEmptyCategory(operator, id);
      if (!(await agreesToPrices({ category: { id, archived: true } }, { confirmLabel: t('Delete it') })))
        return;
      await deleteCategory(operator, id);
      onClose();
    },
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
        <View className="flex-row flex-wrap items-end justify-between gap-3">
          <Position id={category.id} categories={categories} />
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
