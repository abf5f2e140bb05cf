import { listDrawers, type ListedDrawer } from '@point-sale/till/drawer/drawers';
import { differenceName } from '@point-sale/till/drawer/summary';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDateTime } from '@/lib/dates';

const FIRST_SHOWN = 10;

function DrawerRow({ drawer: { id, opening, closing } }: { drawer: ListedDrawer }) {
  const { t } = useTranslation();
  const { formats, store } = useShop();
  return (
    <Row
      title={formatDateTime(opening.at, store.timeZone)}
      subtitle={`${t('Tablet {{letters}}', { letters: opening.letters })} · ${(closing ?? opening).by}`}
      figure={closing ? formats.money(closing.difference) : undefined}
      figureTone={closing?.difference ? 'danger' : undefined}
      caption={closing ? differenceName(closing.difference, t) : t('Still open')}
      onPress={() => router.push(`/drawer/${id}`)}
    />
  );
}

/** The store's drawers, but for the one that is open here. */
export function OtherDrawers() {
  const { t } = useTranslation();
  const openId = useShop().drawer?.id;
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const { data: drawers = [] } = useTillQuery(listDrawers, limit);
  const others = drawers.filter(({ id }) => id !== openId);
  if (others.length === 0) return null;
  return (
    <Section title={t('History')}>
      <View>
        {others.map((drawer) => (
          <DrawerRow key={drawer.id} drawer={drawer} />
        ))}
      </View>
      {drawers.length === limit && (
        <Button variant="ghost" label={t('Show earlier days')} onPress={() => setLimit(limit * 2)} />
      )}
    </Section>
  );
}
