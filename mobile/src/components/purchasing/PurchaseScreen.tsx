import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, type QueryState } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';

/** For a form that draws its own header: until its purchase is there, this gives the way back. */
export function PurchaseScreen<Data>(props: {
  query: QueryState<Data>;
  children: (data: NonNullable<Data>) => ReactNode;
}) {
  const { t } = useTranslation();
  if (props.query.data) return props.children(props.query.data);
  return (
    <Screen title={t('Purchase')} back="/orders">
      <Loaded {...props} />
    </Screen>
  );
}
