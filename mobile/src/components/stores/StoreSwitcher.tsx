import { currentStore, listOwnStores } from '@point-sale/till/business/stores';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAction } from '@/hooks/useAction';
import { confirmDiscard } from '@/hooks/useLeaveGuard';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { notify } from '@/stores/feedback';
import { visitStore } from '@/stores/session';
import { hasUnsaved } from '@/stores/unsaved';
import { moveTablet } from './move-tablet';

/** The store's name, which opens a list of the others for a user who has more than one. */
export function StoreSwitcher() {
  const { t } = useTranslation();
  const { operator, store } = useShop();
  const { data: stores = [] } = useTillQuery(listOwnStores);
  const [open, setOpen] = useState(false);
  const { run } = useAction(async (storeId: string) => {
    if (storeId === store.id || (hasUnsaved() && !(await confirmDiscard()))) return;
    const home = await currentStore(operator.till);
    visitStore(storeId);
    if (home?.id === storeId) return;
    notify(t('This tablet goes back to {{name}} when you lock it.', { name: home?.name }), {
      label: t('Keep it here'),
      onPress: () => void moveTablet(operator, storeId),
    });
  });
  const name = (className: string) => (
    <Text variant="tag" numberOfLines={1} className={className}>
      {store.name}
    </Text>
  );

  if (stores.length < 2) return name('max-w-[35%]');
  const options = stores.map(({ id, name: label, code }) => ({ value: id, label, hint: code }));
  return (
    <>
      <Touchable
        label={t('Switch store: {{name}}', { name: store.name })}
        onPress={() => setOpen(true)}
        className="h-12 max-w-[35%] flex-row items-center gap-1"
      >
        {name('shrink')}
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {open && (
        <OptionSheet
          title={t('Switch store')}
          options={options}
          value={store.id}
          onChange={run}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
