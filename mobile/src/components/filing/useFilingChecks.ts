import { countDoubtfulPurchases } from '@point-sale/till/filing/doubtful-purchases';
import type { ReturnView } from '@point-sale/till/filing/returns';
import { balanceName, lateWarning } from '@point-sale/till/reports/wording';
import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { sidesOfTax, type OpenedFigures } from '@/components/reports/opened-figures';
import { useGaps } from '@/components/reports/useGaps';
import { useShop, useSyncStatus } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

interface Check {
  title: string;
  subtitle: string;
  onPress: () => void;
}

type OnOpen = (opened: OpenedFigures) => void;

const leadingTo = (href: Href) => () => router.push(href);

/** Undefined until the server has been asked. */
function useSyncChecks({ range }: ReturnView): Check[] | undefined {
  const { t } = useTranslation();
  const gaps = useGaps({ storeId: null, range });
  const failed = useSyncStatus((status) => status.failed);
  if (!gaps) return undefined;
  return [
    gaps.unknown && {
      title: t('This tablet is not connected'),
      subtitle: t('It cannot tell whether the others have synced.'),
      onPress: leadingTo('/settings/sync'),
    },
    ...gaps.late.map((tablet) => ({
      title: t('Tablet {{letters}} has not synced', { letters: tablet.letters }),
      subtitle: lateWarning(tablet, t),
      onPress: leadingTo(tablet.isThisOne ? '/settings/sync' : '/settings/tablets'),
    })),
    failed > 0 && {
      title: t('{{count}} failed changes on this tablet', {
        count: failed,
        defaultValue_one: '1 failed change on this tablet',
      }),
      subtitle: t('Approve or withdraw each.'),
      onPress: leadingTo('/settings/sync'),
    },
    ...gaps.refused.map(({ letters }) => ({
      title: t('Failed changes on tablet {{letters}}', { letters }),
      subtitle: t('They are not counted. Open Settings → Sync on that tablet.'),
      onPress: leadingTo('/settings/tablets'),
    })),
  ].filter((check) => check !== false);
}

function usePurchaseChecks({ range, showsPurchases }: ReturnView): Check[] | undefined {
  const { t } = useTranslation();
  const { data } = useTillQuery(countDoubtfulPurchases, range.to);
  if (!showsPurchases) return [];
  if (!data) return undefined;
  return [
    ...data.awaitingInvoice.map(({ id, name, count }) => ({
      title: t('{{count}} deliveries await an invoice at {{name}}', {
        count,
        name,
        defaultValue_one: '1 delivery awaits an invoice at {{name}}',
      }),
      subtitle: t('Their tax is counted as delivered. Enter the invoices that you have.'),
      onPress: leadingTo(`/invoices?storeId=${id}`),
    })),
    data.duplicates > 0 && {
      title: t('{{count}} purchases may be entered twice', {
        count: data.duplicates,
        defaultValue_one: '1 purchase may be entered twice',
      }),
      subtitle: t('The tax would be reclaimed twice.'),
      onPress: leadingTo('/to-check'),
    },
  ].filter((check) => check !== false);
}

function useRateChecks({ sales, balances }: ReturnView, onOpen?: OnOpen): Check[] {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  return [
    ...sales
      .filter(({ treatment, base }) => treatment === 'untaxed' && base.net > 0)
      .map(({ base }) => ({
        title: t('{{amount}} was sold with no rate', { amount: money(base.net) }),
        subtitle: t('No tax was charged on it. Give those products a rate.'),
        onPress: leadingTo('/settings/taxes'),
      })),
    ...balances
      .filter(({ taxId }) => taxId === null)
      .map((balance) => ({
        title: t('{{amount}} of tax paid belongs to no tax', { amount: money(balance.paid) }),
        subtitle: t('Open each document and give it its rate.'),
        onPress: () => onOpen?.({ title: balanceName(null, t), choices: sidesOfTax(balance).slice(1) }),
      })),
  ];
}

/** What could make a return wrong, each leading to its fix. None of it stops the owner from filing. */
export function useFilingChecks(view: ReturnView, onOpen?: OnOpen) {
  const groups = [useSyncChecks(view), usePurchaseChecks(view), useRateChecks(view, onOpen)];
  return { checks: groups.flatMap((group) => group ?? []), isChecking: groups.includes(undefined) };
}
