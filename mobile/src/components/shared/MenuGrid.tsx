import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { permissionToOpen, type Destination } from '@/constants/menus';
import { useShop } from '@/hooks/useShop';

function MenuRow({ icon, label, hint, href }: Destination) {
  const { t } = useTranslation();
  return (
    <Touchable
      label={t(label)}
      onPress={() => router.push(href)}
      className="flex-1 flex-row items-center gap-4 border border-rule bg-muted p-3"
    >
      <View className="h-12 w-12 items-center justify-center border border-rule bg-background">
        <Icon name={icon} />
      </View>
      <View className="flex-1">
        <Text variant="strong" className="uppercase">
          {t(label)}
        </Text>
        {!!hint && (
          <Text variant="small" tone="subtle">
            {t(hint)}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" tone="subtle" />
    </Touchable>
  );
}

/** Bordered rows, two to a line on a tablet. */
export const MenuGrid = ({ destinations }: { destinations: Destination[] }) => (
  <View className="-m-1.5 flex-row flex-wrap">
    {destinations.map((destination) => (
      <View key={destination.label} className="w-full flex-row p-1.5 md:w-1/2">
        <MenuRow {...destination} />
      </View>
    ))}
  </View>
);

/** Those of `destinations` that the user may open, under a title. */
export function MenuSection({ title, destinations }: { title: string; destinations: Destination[] }) {
  const { t } = useTranslation();
  const shop = useShop();
  const allowed = destinations.filter(
    (destination) => shop.can(permissionToOpen(destination)) && (destination.isInUse?.(shop) ?? true),
  );
  if (allowed.length === 0) return null;
  return (
    <Section title={t(title)}>
      <MenuGrid destinations={allowed} />
    </Section>
  );
}
