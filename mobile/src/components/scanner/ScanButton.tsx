import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { Scanner } from './Scanner';

interface ScanButtonProps {
  /** The scanner stays open for the next code until `close` is called. */
  onCode: (code: string, close: () => void) => void;
}

export function ScanButton({ onCode }: ScanButtonProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton icon="maximize" variant="primary" label={t('Scan barcode')} onPress={() => setOpen(true)} />
      {open && <Scanner onCode={(code) => onCode(code, close)} onClose={close} />}
    </>
  );
}
