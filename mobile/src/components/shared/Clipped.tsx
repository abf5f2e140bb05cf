import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

const STEP = 50;

interface ClippedProps<Item> {
  items: readonly Item[];
  first: number;
  children: (item: Item, index: number) => ReactNode;
}

/** The first few of a document's lines, so that a long one opens as quickly as a short one. */
export function Clipped<Item>({ items, first, children }: ClippedProps<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  const hidden = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(children)}
      {hidden > 0 && (
        <Button
          variant="ghost"
          icon="chevron-down"
          label={t('{{hidden}} more', { hidden })}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
