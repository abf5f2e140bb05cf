import { toStored } from '@point-sale/core/log/stored';
import { purchaseSubject } from '@point-sale/core/log/subjects';
import { pushAnswer } from '@point-sale/core/sync/api';
import { expect, test } from 'vitest';
import { syncAll } from '../../tools/harness/shop';
import { saveUser } from '../src/access/users';
import { readSubject } from '../src/log/changes';
import { returnToVendor } from '../src/purchasing/undo';
import { serverOf } from '../src/sync/client';
import { countUnsynced } from '../src/sync/outbox';
import { withdrawFailed } from '../src/syncing/failed';
import { listUnsynced } from '../src/syncing/unsynced';
import { withVendor } from './support/buying';
import { realServer } from './support/server';

const { newShop } = realServer();

test('the server refuses what the till would have, with the reason', async () => {
  const { owner, order, receive } = await withVendor(await newShop());
  const cashierId = await saveUser(owner, {
    displayName: 'Cashier',
    role: 'cashier',
    storeIds: [owner.storeId],
    active: true,
  });
  const [orderId, draftId] = [await order(), await order({ send: false })];
  const deliveryId = await receive(orderId, 6000, { paidBy: 'cash' });
  await returnToVendor(owner, { id: 'back', deliveryId, lines: [{ line: 0, looseUnits: 4000 }] });
  await syncAll(owner);
  const [delivery, payment, vendorReturn] = (
    await readSubject(owner.till.db, purchaseSubject(orderId))
  ).slice(-3);

  const altered = (change, data, envelope = {}) => ({
    ...change,
    id: owner.till.newId(),
    ...envelope,
    data: { ...change.data, ...data },
  });
  const withUnits = (units) => altered(delivery, { lines: [{ ...delivery.data.lines[0], units }] });
  const attempts = [
    [withUnits(0), 'lines.0.units: Enter more than zero.'],
    [withUnits(-1000), 'lines.0.units: Enter more than zero.'],
    [withUnits(7000), 'The figures of this document do not add up.'],
    [altered(delivery, { purchaseId: draftId }), 'This order is still a draft. Send it first.'],
    [altered(delivery, { vendorId: 'another' }), 'That document belongs to another vendor.'],
    [altered(delivery, {}, { actorId: cashierId }), 'Your role does not allow this in this store.'],
    [altered(vendorReturn, {}), 'Only 2 of Green tea can be returned.'],
    [altered(payment, { amount: -1 }), 'amount: Enter more than zero.'],
  ];
  const answer = await serverOf(owner.till)(
    {
      url: '/sync/push',
      method: 'POST',
      data: { changes: [altered(payment, {}), ...attempts.map(([change]) => change)].map(toStored) },
    },
    pushAnswer,
  );
  const reasons = new Map(answer.rejected.map(({ id, reason }) => [id, reason]));
  expect(attempts.map(([{ id }]) => reasons.get(id))).toEqual(attempts.map(([, reason]) => reason));
  expect(answer.accepted).toHaveLength(1);
});

test.each([0, 1])('a credit note does not wait for ever when its return %i was refused', async (refused) => {
  const { owner, addTablet, clock, order, receive, enter, balance } = await withVendor(await newShop());
  const deliveryIds = [await receive(await order(), 6000)];
  clock.now += 1000;
  deliveryIds.push(await receive(await order(), 6000));
  await syncAll(owner);
  const other = await addTablet();
  const sendBack = (tablet, id, deliveryId) =>
    returnToVendor(tablet, { id, deliveryId, lines: [{ line: 0, looseUnits: 4000 }] });
  await sendBack(other, 'elsewhere', deliveryIds[refused]);
  await sendBack(owner, 'first', deliveryIds[0]);
  await sendBack(owner, 'second', deliveryIds[1]);
  await enter('creditNote', 1900, { returnIds: ['first', 'second'] });
  await syncAll(other, owner);

  for (const { id } of await listUnsynced(owner, 'failed')) await withdrawFailed(owner, id, 'Entered twice');
  await syncAll(owner, other);
  expect(await countUnsynced(owner.till.db)).toEqual({ pending: 0, failed: 0 });
  expect([await balance(), await balance(other)]).toEqual([1000, 1000]);
});
