import type { Permission } from '@point-sale/core/access/permissions';
import type { NumberFormats } from '@point-sale/core/money/formats';
import type { Operator, Workplace } from '@point-sale/till/operations/operator';
import type { SyncEngine, SyncStatus } from '@point-sale/till/syncing/status';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

export interface Shop extends Pick<
  Workplace,
  'business' | 'store' | 'settings' | 'user' | 'users' | 'drawer' | 'day'
> {
  operator: Operator;
  sync: SyncEngine;
  formats: NumberFormats;
  can: (permission: Permission) => boolean;
}

export const ShopContext = createContext<Shop | null>(null);

/** Who is at the till, where, and on which business day. */
export function useShop(): Shop {
  const shop = use(ShopContext);
  if (!shop) throw new Error('useShop needs an unlocked till.');
  return shop;
}

export const useSyncStatus = <T>(select: (status: SyncStatus) => T) =>
  useStore(useShop().sync.status, select);
