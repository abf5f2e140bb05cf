import { followInvitation } from '@point-sale/till/access/invitation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Scanner } from '@/components/scanner/Scanner';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';

/** Reads the server's address from the code in its terminal, or in another tablet's Settings. */
export function ScanSetupCode({ onAddress }: { onAddress: (serverUrl: string) => void }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const follow = useAction(async (code: string) => {
    setOpen(false);
    onAddress(await followInvitation(code));
  });
  return (
    <>
      <Button
        variant="outline"
        icon="maximize"
        label={t('Scan setup code')}
        busy={follow.busy}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Scanner
          title={t('Scan the setup code')}
          withoutCamera={t('You can type the address.')}
          onCode={follow.run}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
