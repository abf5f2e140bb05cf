import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/Select';

interface Action {
  label: string;
  hint?: string;
  onPress: () => unknown;
}

/** The less common actions, in a sheet. One that does not apply is given as `false`. */
export function MoreButton({ actions }: { actions: (Action | false)[] }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const offered = actions.filter((action) => action !== false);
  return (
    <>
      <IconButton icon="more-horizontal" label={t('More')} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          title={t('More')}
          options={offered.map(({ label, hint }, value) => ({ value, label, hint }))}
          value={-1}
          onChange={(index) => offered[index]?.onPress()}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
