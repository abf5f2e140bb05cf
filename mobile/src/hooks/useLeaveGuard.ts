import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useDeferredValue, useEffect } from 'react';
import { i18n } from '@/lib/i18n';
import { confirm } from '@/stores/feedback';
import { holdUnsaved } from '@/stores/unsaved';

export const confirmDiscard = () =>
  confirm({
    title: i18n.t('Discard changes?'),
    message: i18n.t('What you typed has not been saved.'),
    confirmLabel: i18n.t('Discard'),
    cancelLabel: i18n.t('Keep editing'),
    danger: true,
  });

/** Asks before the screen is left while it holds something unsaved. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  useEffect(() => (unsaved ? holdUnsaved() : undefined), [unsaved]);
  // The router acts a render after it is asked, by when a form that has saved is no longer submitting.
  const wasUnsaved = useDeferredValue(unsaved);
  usePreventRemove(unsaved && wasUnsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
