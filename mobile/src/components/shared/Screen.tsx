import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';
import { useFeedback } from '@/stores/feedback';

/** Back through the history, or to `fallback` when the screen was opened by its address. */
export const goBack = (fallback: Href) => (router.canGoBack() ? router.back() : router.replace(fallback));

const widths = { form: 'max-w-form', list: 'max-w-list', full: '' };

export interface HeaderProps {
  /** Of the content below, so that the title lines up with it. */
  width?: keyof typeof widths;
  title: string;
  subtitle?: string;
  /** Where Back leads when there is no history. A tab's own screen has none. */
  back?: Href;
  actions?: ReactNode;
  /** As small as on a short screen, to leave the height to a table. */
  compact?: boolean;
}

export function Header({ title, subtitle, back, actions, compact, width = 'full' }: HeaderProps) {
  const { t } = useTranslation();
  const isShort = useLayout().isShort || compact;
  const spacing = isShort ? 'min-h-14 flex-row items-start py-1' : `pb-4 ${back ? '' : 'pt-4 md:pt-6'}`;
  return (
    <View className="items-center border-b border-rule">
      <View className={`w-full px-4 md:px-6 ${widths[width]} ${spacing}`}>
        {back && (
          <Touchable
            label={t('Back')}
            onPress={() => goBack(back)}
            className={`h-12 flex-row items-center gap-2 self-start ${isShort ? '-ml-3 w-12 justify-center' : 'pr-4'}`}
          >
            <Icon name="arrow-left" size={isShort ? 24 : 16} tone="subtle" />
            {!isShort && <Text variant="label">{t('Back')}</Text>}
          </Touchable>
        )}
        <View
          className={`flex-row flex-wrap justify-between gap-x-4 ${isShort ? 'flex-1 items-center' : 'items-end gap-y-3'}`}
        >
          <View className={`max-w-full ${isShort ? 'min-h-12 justify-center' : ''}`}>
            <Text variant={isShort ? 'heading' : 'title'} numberOfLines={2}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="small" tone="subtle" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions && <View className="max-w-full flex-row flex-wrap items-center gap-2">{actions}</View>}
        </View>
      </View>
    </View>
  );
}

interface BodyProps {
  width?: keyof typeof widths;
  children: ReactNode;
}

/** Scrolling content with the gutters, and an even gap between its children. */
export function Body({ width = 'form', children }: BodyProps) {
  const { isFlat } = useLayout();
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow items-center"
      keyboardShouldPersistTaps="handled"
    >
      <View
        className={`w-full grow gap-6 px-4 pb-10 md:px-6 ${isFlat ? 'pt-3' : 'pt-4 md:pt-6'} ${widths[width]}`}
      >
        {children}
      </View>
    </ScrollView>
  );
}

/** Stays in view below the content, and keeps notices above itself. */
export function Footer({ width = 'form', children }: BodyProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useFeedback.setState({ footerHeight });
      return () => useFeedback.setState({ footerHeight: 0 });
    }, [footerHeight]),
  );
  return (
    <View
      className="items-center border-t border-rule"
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <View className={`w-full gap-3 px-4 py-3 md:px-6 ${widths[width]}`}>{children}</View>
    </View>
  );
}

export interface ScreenProps extends HeaderProps, BodyProps {
  /** The children scroll by themselves, as a `List` or a `SplitView` does, and get no gutters. */
  fill?: boolean;
  /** Stays in view below the content. */
  footer?: ReactNode;
}

export function Screen({ width = 'form', fill, footer, children, ...header }: ScreenProps) {
  return (
    <View className="flex-1 bg-background">
      <Header {...header} width={width} />
      {fill ? (
        <View className={`w-full flex-1 self-center ${widths[width]}`}>{children}</View>
      ) : (
        <Body width={width}>{children}</Body>
      )}
      {footer && <Footer width={width}>{footer}</Footer>}
    </View>
  );
}
