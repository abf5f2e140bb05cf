import { taxReturnDocument } from '@point-sale/till/filing/return-document';
import { readTaxReturn } from '@point-sale/till/filing/returns';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ExportButtons } from '@/components/exports/ExportButtons';
import { FilingStatus } from '@/components/filing/FilingStatus';
import { ReturnFigures } from '@/components/filing/ReturnFigures';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function FiledReturn() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const which = { id: useLocalSearchParams<{ id: string }>().id };
  const query = useTillQuery(readTaxReturn, which);
  return (
    <Screen
      title={t('Filed return')}
      back="/tax-returns"
      width="full"
      actions={query.data && <ExportButtons build={(job) => taxReturnDocument(operator, which, job)} />}
    >
      <Loaded query={query}>
        {(view) => (
          <>
            {view.filing && <FilingStatus filing={view.filing} />}
            <ReturnFigures view={view} which={which} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
