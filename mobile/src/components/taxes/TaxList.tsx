import { reclaimsTax } from '@point-sale/core/business/schemas';
import { saveBusiness } from '@point-sale/till/business/business';
import { viewTaxes } from '@point-sale/till/tax/edit-taxes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/Toggle';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { TaxSheet } from './TaxSheet';

export function TaxList() {
  const { t } = useTranslation();
  const { operator, business } = useShop();
  const { data: taxes = [] } = useTillQuery(viewTaxes);
  const [openId, setOpenId] = useState<string | null>(null);
  const setReclaiming = useAction((reclaims: boolean) => saveBusiness(operator, { reclaimsTax: reclaims }));
  const open = taxes.find(({ id }) => id === openId);
  return (
    <Section title={t('Taxes that you file')}>
      <View>
        {taxes.map(({ id, name, number, rateNames }) => (
          <Row
            key={id}
            title={name}
            subtitle={
              rateNames.length > 0
                ? t('Rates: {{names}}', { names: rateNames.join(', ') })
                : t('No rate charges it now')
            }
            caption={number || t('No registration number')}
            onPress={() => setOpenId(id)}
          />
        ))}
      </View>
      <Toggle
        label={t('We reclaim the tax that we pay')}
        hint={t('Otherwise purchases and expenses are entered as paid, with no tax fields.')}
        value={reclaimsTax(business)}
        onChange={setReclaiming.run}
      />
      {open && (
        <TaxSheet tax={open} others={taxes.filter((tax) => tax !== open)} onClose={() => setOpenId(null)} />
      )}
    </Section>
  );
}
