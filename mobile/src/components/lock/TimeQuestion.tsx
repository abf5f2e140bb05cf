import { businessDay } from '@point-sale/core/time/days';
import { answerTime, suggestTime, timeAnswer } from '@point-sale/till/access/time';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Gateway } from '@/components/auth/Gateway';
import { DayField, FieldRow, half, TextField } from '@/components/form/Fields';
import { Submit } from '@/components/form/Form';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/hooks/useBackButton';
import { useShop, useSyncStatus } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { formatDateTime } from '@/lib/dates';
import { unlock } from '@/stores/session';

/** Follows the PIN while the till doubts its clock. It goes away by itself if the server gives the time. */
export function TimeQuestion() {
  const { t } = useTranslation();
  const {
    operator,
    store: { timeZone },
  } = useShop();
  const { till, userId } = operator;
  const doubted = useSyncStatus(({ clockWarning }) => clockWarning === 'doubted');
  useEffect(() => {
    if (!doubted) unlock(userId);
  }, [doubted, userId]);
  useBackButton(() => {});

  const form = useZodForm(timeAnswer, suggestTime(till, timeZone), (answer) => answerTime(operator, answer));
  const { from, to } = till.clock.possibleTimes();
  return (
    <Gateway
      headline={t('Check the clock')}
      tagline={t('Receipts and reports go by your answer.')}
      title={t('What are the date and time?')}
    >
      <Text>
        {t("This tablet's clock has jumped to {{when}}, and the server cannot confirm it.", {
          when: formatDateTime(till.device.now(), timeZone),
        })}
      </Text>
      <FieldRow>
        <DayField
          form={form}
          name="day"
          label={t('Date')}
          earliest={businessDay(from, timeZone)}
          latest={businessDay(to, timeZone)}
          className={half}
        />
        <TextField
          form={form}
          name="time"
          label={t('Time')}
          hint={t('24-hour, such as 14:30.')}
          keyboardType="numbers-and-punctuation"
          selectTextOnFocus
          className={half}
        />
      </FieldRow>
      <Submit form={form} submitLabel={t('Continue')} />
    </Gateway>
  );
}
