import { ofKind, type Change } from '../log/changes';
import { conflict, targetMissing, type Check } from '../log/check-kit';
import { addDays } from '../time/days';

/** A business's returns share one subject, so that each is checked against all the others. */
export const RETURNS_SUBJECT = 'taxReturns';
export const pagesSubject = (returnId: string) => `filedPages:${returnId}`;

export type MarkedReturn = ReturnType<typeof returnsIn>[number];

/** Every return that was marked as filed, oldest first. Only an owner's tablet has the `figures`. */
export const returnsIn = (changes: readonly Change[]) =>
  ofKind(changes, 'taxReturn').map(({ id, actorId, data }) => {
    const figures = ofKind(changes, 'filedFigures').find((change) => change.id === data.figuresId)?.data;
    const isOfThisOne = (change: { data: { returnId: string } }) => change.data.returnId === id;
    const { reference = '' } = ofKind(changes, 'filedReference').findLast(isOfThisOne)?.data ?? figures ?? {};
    const withdrawal = ofKind(changes, 'taxReturnWithdrawal').find(isOfThisOne)?.data ?? null;
    return { ...data, id, filedById: actorId, figures: figures ?? null, reference, withdrawal };
  });

/** A withdrawn return counts as never filed. */
export const standing = <Return extends MarkedReturn>(returns: readonly Return[]) =>
  returns.filter(({ withdrawal }) => !withdrawal);

export const checkReturn: Check<'taxReturn'> = ({ data }, { earlier }) => {
  if (!ofKind(earlier, 'filedFigures').some(({ id }) => id === data.figuresId)) throw targetMissing();
  const last = standing(returnsIn(earlier)).at(-1);
  if (data.followsId !== (last?.id ?? null) || (last && data.from !== addDays(last.through, 1)))
    throw conflict('Another tablet has filed or withdrawn a return meanwhile. Check this one again.');
};

export const checkWithdrawal: Check<'taxReturnWithdrawal'> = ({ data }, { earlier }) => {
  const returns = returnsIn(earlier);
  const named = returns.find(({ id }) => id === data.returnId);
  if (named?.withdrawal) throw conflict('This return has already been withdrawn.');
  if (!named || named !== standing(returns).at(-1))
    throw conflict('Only the latest return can be withdrawn.');
};
