import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';

/** Why a form was refused, when no one field is to blame. */
export function RefusalBanner<V extends FieldValues, O>({ control }: { control: Control<V, unknown, O> }) {
  const { t } = useTranslation();
  const message = useFormState({ control }).errors.root?.message;
  return !!message && <Banner tone="danger" text={t(message)} />;
}
