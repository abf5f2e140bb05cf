import { permissions, type Permission } from '@point-sale/core/access/permissions';
import { numberFormats } from '@point-sale/core/money/formats';
import { MINUTE } from '@point-sale/core/time/days';
import { readWorkplace, type Operator } from '@point-sale/till/operations/operator';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactNode } from 'react';
import { ShopContext, type Shop } from '@/hooks/useShop';
import { deviceLocale } from '@/lib/i18n';
import { onReturnToApp } from '@/platform/host';
import { lock, useSession, type OpenTill } from '@/stores/session';

/** Plain data, so that the app redraws only when some of it differs. */
async function readShop(operator: Operator) {
  const { business, store, settings, user, users, drawer, day, can } = await readWorkplace(operator);
  const allowed = (Object.keys(permissions) as Permission[]).filter((permission) => can(permission));
  return { business, store, settings, user, users, drawer, day, allowed };
}

/** A business day starts on a whole minute. */
const untilNextMinute = (now: number) => MINUTE - (now % MINUTE);

interface ShopProviderProps {
  open: OpenTill;
  userId: string;
  storeId: string;
  children: ReactNode;
}

export function ShopProvider({ open: { till, sync }, userId, storeId, children }: ShopProviderProps) {
  const operator = useMemo(() => ({ till, userId, storeId }), [till, userId, storeId]);
  const formats = useMemo(() => numberFormats(till.session.currency, deviceLocale), [till]);
  const { data, isError, refetch } = useQuery({
    queryKey: ['shop', userId, storeId],
    queryFn: () => readShop(operator),
    refetchInterval: () => untilNextMinute(till.clock.now()),
    refetchIntervalInBackground: true,
  });
  const shop = useMemo<Shop | undefined>(
    () =>
      data && { ...data, operator, sync, formats, can: (permission) => data.allowed.includes(permission) },
    [data, operator, sync, formats],
  );

  // Timers stop while a tablet sleeps, and it may wake on another day.
  const locked = useSession((session) => session.locked);
  useEffect(() => {
    if (!locked) void refetch({ cancelRefetch: false });
    return onReturnToApp(() => void refetch());
  }, [locked, refetch]);

  const lostAccess = isError || shop?.can('sell') === false;
  useEffect(() => {
    if (lostAccess) lock();
  }, [lostAccess]);

  return shop && <ShopContext value={shop}>{children}</ShopContext>;
}
