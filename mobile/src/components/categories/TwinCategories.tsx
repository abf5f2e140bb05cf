import { listTwinCategories, mergeTwinCategories } from '@point-sale/till/catalog/twin-categories';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { notify } from '@/stores/feedback';

/** Flags a name that two tablets each gave to a category while apart. The next shows once this one is settled. */
export function TwinCategories() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const [twins] = useTillQuery(listTwinCategories).data ?? [];
  const merge = useAction(async (name: string) => {
    await mergeTwinCategories(operator, name);
    notify(t('{{name}} is one category now.', { name }));
  });
  if (!twins) return null;
  const { name } = twins.kept;
  return (
    <Banner
      tone="warning"
      text={t('{{number}} categories are called {{name}}. Merge them, or rename one.', {
        number: twins.others.length + 1,
        name,
      })}
    >
      <Button variant="outline" label={t('Merge')} busy={merge.busy} onPress={() => merge.run(name)} />
    </Banner>
  );
}
