import { readTaxSetUp } from '@point-sale/till/tax/set-up';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { ArchivedRates, StillChargedWarning } from '@/components/taxes/ArchivedRates';
import { DefaultRates } from '@/components/taxes/DefaultRates';
import { RateList } from '@/components/taxes/RateList';
import { TaxList } from '@/components/taxes/TaxList';
import { TaxShapes } from '@/components/taxes/TaxQuestion';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function Taxes() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('Taxes')}
      back="/settings"
      width="list"
      actions={
        <Button icon="plus" label={t('Add rate')} onPress={() => router.push('/settings/taxes/create')} />
      }
    >
      <Loaded query={useTillQuery(readTaxSetUp)}>
        {({ rates, archived, ...defaults }) => (
          <>
            {archived.map((rate) => rate.inUse && <StillChargedWarning key={rate.id} rate={rate} />)}
            {rates.length === 0 ? (
              <Section title={t('No rates yet. Start from one of these')}>
                <TaxShapes />
              </Section>
            ) : (
              <>
                <RateList rates={rates} />
                <DefaultRates {...defaults} />
                <TaxList />
              </>
            )}
            <ArchivedRates archived={archived} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
