import { beforeAll, expect, test } from 'vitest';
import { newBusiness } from './support/client';
import { configOf, newEnvironment, serve } from './support/storage';

let url;
beforeAll(async () => void ({ url } = await serve(configOf(await newEnvironment()))));

const refusalOf = async (tablet, changes) => (await tablet.push(changes)).rejected.at(-1)?.code;

function returnAfter({ make }, previous, days) {
  const figures = make('filedFigures');
  return [figures, make('taxReturn', { followsId: previous?.id ?? null, ...days }, { target: figures })];
}

test('only an owner files or withdraws, and a manager receives the days but no figure', async () => {
  const { owner, make, addAccount } = await newBusiness(url);
  const manager = await addAccount('manager');
  const [figures, filed] = make.chain('taxReturn');
  const withdrawal = make('taxReturnWithdrawal', { returnId: filed.id });
  await owner.save(make('filedPage'), figures, make('filedReference'));
  for (const change of [filed, withdrawal]) {
    expect(await refusalOf(manager, [change])).toBe('forbidden');
    expect(await refusalOf(owner, [{ ...change, actorId: manager.user.id }])).toBe('forbidden');
    await owner.save(change);
  }

  const received = async (tablet) =>
    (await tablet.pull()).changes.map(({ kind }) => kind).filter((kind) => /^(filed|taxReturn)/.test(kind));
  expect(await received(manager)).toEqual(['taxReturn', 'taxReturnWithdrawal']);
  expect(await received(await addAccount('owner'))).toHaveLength(5);
});

test('a return must follow the latest one, and only the latest can be withdrawn', async () => {
  const shop = await newBusiness(url);
  const { owner, make } = shop;
  const february = { from: '2027-02-01', through: '2027-02-28' };
  const withdrawing = ({ id }) => [make('taxReturnWithdrawal', { returnId: id })];
  const first = returnAfter(shop, null, {});
  await owner.save(...first);

  expect(await refusalOf(owner, returnAfter(shop, null, february))).toBe('conflict');
  expect(await refusalOf(owner, returnAfter(shop, first[1], { ...february, from: '2027-01-20' }))).toBe(
    'conflict',
  );
  expect(await refusalOf(owner, returnAfter(shop, first[1], { ...february, through: '2027-03-01' }))).toBe(
    'invalid',
  );
  const second = returnAfter(shop, first[1], february);
  await owner.save(...second);

  expect(await refusalOf(owner, withdrawing(first[1]))).toBe('conflict');
  await owner.save(...withdrawing(second[1]));
  expect(await refusalOf(owner, withdrawing(second[1]))).toBe('conflict');
  await owner.save(...returnAfter(shop, first[1], february));
});
