import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/useLayout';
import { IconButton } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

/** A dialog on a tablet, a bottom sheet on a phone. Render it to open it. */
export function Sheet({ title, onClose, children, footer }: OverlayProps & { footer?: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isFlat } = useLayout();
  return (
    <Overlay title={title} onClose={onClose}>
      <View
        className={`flex-1 items-center justify-end bg-black/60 md:justify-center ${isFlat ? '' : 'md:pb-6'}`}
        style={{ paddingTop: insets.top + (isFlat ? 0 : 24) }}
      >
        <View
          className="w-full shrink border-t border-outline bg-background md:max-w-[560px] md:border"
          style={{ paddingBottom: insets.bottom }}
        >
          <View
            className={`flex-row items-center gap-4 border-b border-rule pl-4 pr-2 md:pl-6 ${isFlat ? '' : 'py-3'}`}
          >
            <Text variant="heading" numberOfLines={2} className="flex-1">
              {title}
            </Text>
            <IconButton icon="x" variant="ghost" label={t('Close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={isFlat ? 'gap-3 px-4 py-2 md:px-6' : 'gap-5 p-4 md:p-6'}
          >
            {children}
          </ScrollView>
          {footer && (
            <View className={`gap-3 border-t border-rule px-4 md:px-6 ${isFlat ? 'py-2' : 'py-4'}`}>
              {footer}
            </View>
          )}
        </View>
      </View>
    </Overlay>
  );
}
