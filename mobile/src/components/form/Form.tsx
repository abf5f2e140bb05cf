import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RefusalBanner } from '@/components/shared/RefusalBanner';
import { Screen, type ScreenProps } from '@/components/shared/Screen';
import { Button } from '@/components/ui/Button';
import type { OverlayProps } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { confirmDiscard, useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { Bound } from './Fields';

interface Submittable<V extends FieldValues, O> {
  form: Bound<V, O>['form'];
  /** "Save" unless given. */
  submitLabel?: string;
}

/** The form's button, under any error that belongs to no one field. */
export function Submit<V extends FieldValues, O>({ form, submitLabel }: Submittable<V, O>) {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      <RefusalBanner control={form.control} />
      <Button large label={submitLabel ?? t('Save')} busy={isSubmitting} onPress={form.submit} />
    </>
  );
}

function useUnsaved<V extends FieldValues, O>({ control }: Submittable<V, O>['form']) {
  const { isDirty, isSubmitting } = useFormState({ control });
  return isDirty && !isSubmitting;
}

export function LeaveGuard<V extends FieldValues, O>({ form }: Submittable<V, O>) {
  useLeaveGuard(useUnsaved(form));
  return null;
}

/** An editor that asks before it is left with changes. One that stays open after saving should `reset` its form. */
export function FormScreen<V extends FieldValues, O>({
  form,
  submitLabel,
  children,
  ...screen
}: Submittable<V, O> & ScreenProps) {
  return (
    <Screen {...screen} footer={<Submit form={form} submitLabel={submitLabel} />}>
      <LeaveGuard form={form} />
      {children}
    </Screen>
  );
}

export function FormSheet<V extends FieldValues, O>({
  form,
  submitLabel,
  onClose,
  ...sheet
}: Submittable<V, O> & OverlayProps) {
  const unsaved = useUnsaved(form);
  const close = async () => (!unsaved || (await confirmDiscard())) && onClose();
  return <Sheet {...sheet} onClose={close} footer={<Submit form={form} submitLabel={submitLabel} />} />;
}
