import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { permissionToOpen, type Destination } from '@/constants/screens';
import { useShop } from '@/hooks/useShop';

export function MenuRow({ icon, label, hint, onPress }: Omit<Destination, 'href'> & { onPress: () => void }) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="shrink grow basis-[320px] flex-row items-center gap-4 border border-rule bg-muted p-3"
    >
      <View className="h-12 w-12 items-center justify-center border border-rule bg-background">
        <Icon name={icon} />
      </View>
      <View className="flex-1">
        <Text variant="strong" className="uppercase">
          {label}
        </Text>
        {!!hint && (
          <Text variant="small" tone="subtle">
            {hint}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" tone="subtle" />
    </Touchable>
  );
}

/** Bordered rows for those of `destinations` that the user may open. */
export function MenuSection({ title, destinations }: { title: string; destinations: Destination[] }) {
  const { t } = useTranslation();
  const { can } = useShop();
  const allowed = destinations.filter((destination) => can(permissionToOpen(destination)));
  if (allowed.length === 0) return null;
  return (
    <Section title={t(title)}>
      <View className="-m-1.5 flex-row flex-wrap">
        {allowed.map(({ href, icon, label, hint }) => (
          <View key={href} className="w-full flex-row p-1.5 md:w-1/2">
            <MenuRow icon={icon} label={t(label)} hint={hint && t(hint)} onPress={() => router.push(href)} />
          </View>
        ))}
      </View>
    </Section>
  );
}
