import { sumBy } from '../money/arithmetic';
import type { Carts } from '../sales/holding';
import { paymentMethods, type PaymentMethod } from '../sales/schemas';
import { amountPaid } from '../sales/settlement';
import type { DrawerClosing, DrawerOpening } from './schemas';

/** A vendor can be paid by any method, or with cash from this tablet's drawer. */
export const waysToPay = [...paymentMethods, 'drawer'] as const;
export type WayToPay = (typeof waysToPay)[number];
export const methodOf = (way: WayToPay): PaymentMethod => (way === 'drawer' ? 'cash' : way);

export const cashOnCarts = ({ cart, held }: Carts) =>
  amountPaid(
    [{ cart }, ...held].flatMap(({ cart }) => cart.tenders).filter(({ method }) => method === 'cash'),
  );

/** A sale counts whole when it is finished, so cash that was taken for it earlier moves to the drawer that got it. */
export const expectedCash = (
  opening: DrawerOpening,
  { takings, movements, unfinished }: Pick<DrawerClosing, 'takings' | 'movements' | 'unfinished'>,
) =>
  opening.float + takings.cash + sumBy(movements, ({ amount }) => amount) + unfinished - opening.unfinished;
