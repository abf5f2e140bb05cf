import { compareChanges, type Envelope } from '@point-sale/core/log/changes';
import type { Purchase } from '@point-sale/core/purchasing/history';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { documentEvents } from './DocumentEvents';
import { LateEditEvent } from './LateEdits';
import { TimelineEvent } from './TimelineEvent';

/** What has happened to a purchase, newest first. */
export function Timeline({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const { sent, cancels, reopenings } = purchase;
  const events = new Map<Envelope, ReactNode>(documentEvents(purchase));
  if (sent) events.set(sent, <TimelineEvent icon="send" title={t('Sent')} change={sent} />);
  for (const edit of purchase.lateEdits) events.set(edit.change, <LateEditEvent {...edit} />);
  for (const cancel of cancels) {
    const someCame = purchase.deliveries.some(
      ({ id, reversal }) => !reversal && cancel.data.deliveryIds.includes(id),
    );
    const title = someCame ? t('Remainder cancelled') : t('Order cancelled');
    events.set(cancel, <TimelineEvent icon="x" title={title} change={cancel} />);
  }
  for (const change of reopenings)
    events.set(change, <TimelineEvent icon="rotate-ccw" title={t('Reopened')} change={change} />);
  if (events.size === 0) return null;

  return (
    <Section title={t('Timeline')}>
      <View className="gap-1">
        {[...events]
          .sort(([a], [b]) => compareChanges(b, a))
          .map(([{ id }, event]) => (
            <Fragment key={id}>{event}</Fragment>
          ))}
      </View>
    </Section>
  );
}
