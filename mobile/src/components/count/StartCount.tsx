import { listCategories } from '@point-sale/till/catalog/categories';
import { startCount } from '@point-sale/till/stock/count-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shared/Screen';
import { Button } from '@/components/ui/Button';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

export function StartCount() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const { data: categories = [] } = useTillQuery(listCategories);
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const start = useAction(() => startCount(operator, categoryId));
  return (
    <Screen
      title={t('Count stock')}
      back="/menu"
      footer={<Button large label={t('Start count')} busy={start.busy} onPress={start.run} />}
    >
      <Select<string | null>
        label={t('What to count')}
        options={[
          { value: null, label: t('Whole shop') },
          ...categories.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={categoryId}
        onChange={setCategoryId}
      />
      <Text tone="subtle">
        {t(
          'Scan or type what is on the shelves. You can go on selling: each figure holds as of when you count it. Stock changes only when you review and apply the count.',
        )}
      </Text>
    </Screen>
  );
}
