import { numberFormats } from '@point-sale/core/money/formats';
import type { Crossing, StockNews } from '@point-sale/till/alerts/news';
import { watchStock } from '@point-sale/till/alerts/watch';
import { quantityLabel } from '@point-sale/till/receipts/wording';
import type { SyncEngine } from '@point-sale/till/syncing/status';
import type { Till } from '@point-sale/till/till';
import { deviceLocale, i18n } from '@/lib/i18n';
import { showNotification, type LocalNotification } from '@/platform/notifications';
import { notify } from '@/stores/feedback';
import { alertCounts } from './alert-counts';

const summary = (news: StockNews): LocalNotification => ({
  id: 'stock',
  title: i18n.t('Stock alerts'),
  body: alertCounts(news),
});

export function startStockNotifications(till: Till, sync: SyncEngine): () => void {
  const formats = numberFormats(till.session.currency, deviceLocale);
  const single = ({ product: { id, name, unit }, state, stockQty }: Crossing): LocalNotification => ({
    id,
    title: state === 'low' ? i18n.t('Low stock') : i18n.t('Out of stock'),
    body: i18n.t('{{name}} has {{quantity}} left.', {
      name,
      quantity: quantityLabel({ qty: stockQty, unit }, { formats, t: i18n.t }),
    }),
  });

  return watchStock(till, sync, async (news) => {
    const notifications = news.crossings?.map(single) ?? [summary(news)];
    let seen = true;
    for (const notification of notifications) seen = await showNotification(notification).catch(() => false);
    // The app has room for one message at a time.
    const [only, another] = notifications;
    const { title, body } = only && !another ? only : summary(news);
    if (!seen) notify(`${title}: ${body}`);
  });
}
