import type { Vendor } from '@point-sale/core/purchasing/schemas';
import { listVendorChoices, mergeVendors } from '@point-sale/till/purchasing/vendors';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/ui/Select';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { confirm } from '@/stores/feedback';

/** Asks first, since a merge cannot be undone. */
export function useMerge() {
  const { t } = useTranslation();
  const { operator } = useShop();
  return useAction(async (duplicate: Vendor, kept: Vendor) => {
    const message = t(
      'The orders, bills and payments of {{duplicate}} move to {{kept}}. This cannot be undone.',
      {
        duplicate: duplicate.name,
        kept: kept.name,
      },
    );
    if (await confirm({ title: t('Merge vendors?'), message, confirmLabel: t('Merge vendors') }))
      await mergeVendors(operator, { id: duplicate.id, intoId: kept.id });
  });
}

export function MergeSheet({ vendor, onClose }: { vendor: Vendor; onClose: () => void }) {
  const { t } = useTranslation();
  const merge = useMerge();
  const others = (useTillQuery(listVendorChoices).data ?? []).filter(({ id }) => id !== vendor.id);
  return (
    <OptionSheet
      title={t('Merge into')}
      options={others.map(({ name }, value) => ({ value, label: name }))}
      value={-1}
      onChange={(index) => others[index] && merge.run(vendor, others[index])}
      onClose={onClose}
    />
  );
}
