import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useShop } from '@/hooks/useShop';

/** Why an owner has only a manager's rights on this tablet. Null for anyone else. */
export function useAccountLimit(): string | null {
  const { t } = useTranslation();
  const { user, users, operator } = useShop();
  const account = users.find(({ id }) => id === operator.till.session.accountId);
  if (user.role !== 'owner' || account?.role === 'owner') return null;
  return t(
    "This tablet is signed in with {{name}}'s account, so it has only a manager's rights and stores. For the rest, use a tablet signed in as an owner.",
    { name: account?.displayName },
  );
}

export function AccountLimit() {
  const text = useAccountLimit();
  return text !== null && <Banner text={text} />;
}
