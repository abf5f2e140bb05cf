import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';

interface GatewayProps {
  /** In large type on the inverted side. */
  headline: string;
  tagline: string;
  title: string;
  children: ReactNode;
}

/** The frame of every screen before the till is unlocked: an inverted block, and the task beside or below it. */
export function Gateway({ headline, tagline, title, children }: GatewayProps) {
  const { t } = useTranslation();
  const { width, isShort, isFlat } = useLayout();
  const wide = width >= 1000;
  const band = (
    <View className="bg-primary px-6 py-2">
      <Text variant="heading" tone="inverse" numberOfLines={2}>
        {headline}
      </Text>
      {!isFlat && (
        <Text variant="small" tone="inverse">
          {tagline}
        </Text>
      )}
    </View>
  );
  const block = (
    <View className={`justify-between bg-primary ${wide ? 'w-2/5 p-12' : 'gap-4 p-6 md:gap-16 md:p-12'}`}>
      <Text variant="label" tone="inverse">
        {t('Point Sale')}
      </Text>
      <View className="gap-2 md:gap-4">
        <Text variant="title" tone="inverse" numberOfLines={wide ? 6 : 2}>
          {headline}
        </Text>
        <Text tone="inverse">{tagline}</Text>
      </View>
    </View>
  );
  return (
    <View className="flex-1 flex-row bg-background">
      {wide && block}
      <ScrollView className="flex-1" contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
        {!wide && (isShort ? band : block)}
        <View
          className={`w-full max-w-[560px] grow justify-center self-center px-6 ${isShort ? 'gap-3 py-3' : 'gap-5 py-6'}`}
        >
          <Text variant="heading">{title}</Text>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
