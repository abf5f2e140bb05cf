import { listVendors } from '@point-sale/till/purchasing/vendors';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/shared/EmptyState';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { SplitView } from '@/components/shared/SplitView';
import { Button } from '@/components/ui/Button';
import { AgeingSheet } from '@/components/vendors/ShareSheets';
import { VendorDetail } from '@/components/vendors/VendorDetail';
import { isListed, VendorList } from '@/components/vendors/VendorList';
import { VendorSheet } from '@/components/vendors/VendorSheet';
import { useLayout } from '@/hooks/useLayout';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function VendorsScreen() {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const query = useTillQuery(listVendors);
  const [chosenId, setChosenId] = useState<string>();
  const [sheet, setSheet] = useState<'create' | 'ageing' | null>(null);
  const open = (id: string) => (isTablet ? setChosenId(id) : router.push(`/vendors/${id}`));
  // The first vendor stays shown once it is, even if it is renamed or another syncs in before it.
  const firstId = query.data?.vendors.find(isListed)?.id;
  if (!chosenId && firstId) setChosenId(firstId);
  const shownId = isTablet ? chosenId : undefined;

  const actions = (
    <>
      <Button variant="outline" label={t('Ageing')} icon="share" onPress={() => setSheet('ageing')} />
      <Button label={t('New vendor')} icon="plus" onPress={() => setSheet('create')} />
    </>
  );
  return (
    <Screen
      title={t('Vendors')}
      back="/menu"
      width="full"
      fill
      actions={!!query.data?.vendors.length && actions}
    >
      <Loaded query={query}>
        {(directory) =>
          directory.vendors.length === 0 ? (
            <EmptyState
              icon="truck"
              title={t('No vendors yet')}
              message={t('Add who you buy from, to order from them and see what you owe.')}
            >
              <Button label={t('Add first vendor')} onPress={() => setSheet('create')} />
            </EmptyState>
          ) : (
            <SplitView
              list={<VendorList {...directory} selectedId={shownId} onOpen={open} />}
              detail={shownId && <VendorDetail key={shownId} vendorId={shownId} />}
            />
          )
        }
      </Loaded>
      {sheet === 'create' && <VendorSheet onSaved={open} onClose={() => setSheet(null)} />}
      {sheet === 'ageing' && <AgeingSheet onClose={() => setSheet(null)} />}
    </Screen>
  );
}
