import type { Day } from '@point-sale/core/time/days';
import { taxReturnDocument } from '@point-sale/till/filing/return-document';
import { readTaxReturn, type ReturnView } from '@point-sale/till/filing/returns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButtons } from '@/components/exports/ExportButtons';
import { DayPicker } from '@/components/shared/DayPicker';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDay } from '@/lib/dates';
import { FileSheet } from './FileSheet';
import { FilingChecks } from './FilingChecks';
import { ReturnFigures } from './ReturnFigures';

export function NextReturn() {
  const { t } = useTranslation();
  const { operator, day } = useShop();
  const [through, setThrough] = useState<Day>();
  const [filing, setFiling] = useState<ReturnView | null>(null);
  const which = { through };
  const query = useTillQuery(readTaxReturn, which);
  const ended = query.data && query.data.range.to < day ? query.data : null;
  return (
    <Screen
      title={t('Next return')}
      back="/tax-returns"
      width="full"
      actions={<ExportButtons build={(job) => taxReturnDocument(operator, which, job)} />}
      footer={ended && <Button large label={t('Mark as filed')} onPress={() => setFiling(ended)} />}
    >
      <Loaded query={query}>
        {(view) => (
          <>
            {!ended && (
              <Banner
                text={t('This period is still open. You can file it after {{day}}.', {
                  day: formatDay(view.range.to),
                })}
              />
            )}
            <ReturnFigures view={view} which={which}>
              {(onOpen) => <FilingChecks view={view} onOpen={onOpen} />}
            </ReturnFigures>
            <DayPicker
              label={t('Last day of this return')}
              hint={t('Change it only if the tax office asks for a shorter or a longer period.')}
              earliest={view.range.from}
              value={view.range.to}
              onChange={setThrough}
            />
          </>
        )}
      </Loaded>
      {filing && <FileSheet view={filing} onClose={() => setFiling(null)} />}
    </Screen>
  );
}
