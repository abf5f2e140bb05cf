import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { errorText } from '@/lib/errors';
import { EmptyState } from './EmptyState';
import { goBack } from './Screen';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface FailureProps {
  error: unknown;
  onRetry: () => unknown;
  /** Another way out. */
  children?: ReactNode;
}

export function Failure({ error, onRetry, children }: FailureProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle" title={t('Could not open this')} message={errorText(error)}>
      <Button label={t('Try again')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}

function Skeleton() {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('Loading')} className="gap-3 p-4 md:p-6">
      {[0, 1, 2, 3].map((row) => (
        <View key={row} className="h-14 bg-muted" />
      ))}
    </View>
  );
}

/** A query's loading, failed and not-found states. `children` gets its data. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children: (data: NonNullable<Data>) => ReactNode;
}) {
  const { t } = useTranslation();
  if (query.error) return <Failure error={query.error} onRetry={() => query.refetch()} />;
  if (query.data === undefined) return <Skeleton />;
  if (query.data === null) {
    return (
      <EmptyState
        icon="search"
        title={t('Not found')}
        message={t('It may belong to another store, or not have synced yet.')}
      >
        <Button variant="outline" label={t('Back')} onPress={() => goBack('/')} />
      </EmptyState>
    );
  }
  return children(query.data);
}

/** Rows at hand, in the shape of a query's answer. */
export const inMemory = <Item,>(data: readonly Item[]) => ({ data, error: null, refetch() {} });
