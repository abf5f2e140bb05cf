import { readDrawer } from '@point-sale/till/drawer/drawers';
import { daySummary, differenceName, type ClosedDrawer } from '@point-sale/till/drawer/summary';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OpenDrawerView } from '@/components/drawer/OpenDrawerView';
import { ReceiptActions } from '@/components/receipt/ReceiptActions';
import { ReceiptPreview } from '@/components/receipt/ReceiptPreview';
import { HeroFigure } from '@/components/reports/HeroFigure';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { useWording } from '@/hooks/useWording';

function Summary({ drawer }: { drawer: ClosedDrawer }) {
  const wording = useWording();
  const { t, formats } = wording;
  const summary = daySummary(drawer, useShop(), wording);
  const { counted, expected, difference } = drawer.closing;
  return (
    <View className="gap-6 md:flex-row md:items-start">
      <View className="gap-6 md:flex-1">
        <HeroFigure
          label={differenceName(difference, t)}
          value={formats.money(Math.abs(difference))}
          caption={t('{{counted}} counted, {{expected}} expected', {
            counted: formats.money(counted),
            expected: formats.money(expected),
          })}
        />
        <ReceiptActions receipt={summary} />
      </View>
      <View className="md:flex-1">
        <ReceiptPreview receipt={summary} />
      </View>
    </View>
  );
}

export default function DaySummary() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTillQuery(readDrawer, id);
  const stillOpen = query.data && !query.data.closing ? query.data : null;
  return (
    <Screen
      title={stillOpen ? t('Tablet {{letters}}', { letters: stillOpen.opening.letters }) : t('Day’s summary')}
      back="/drawer"
      width="list"
    >
      <Loaded query={query}>
        {(drawer) =>
          drawer.closing ? (
            <Summary drawer={{ ...drawer, closing: drawer.closing }} />
          ) : (
            <OpenDrawerView drawer={drawer} />
          )
        }
      </Loaded>
    </Screen>
  );
}
