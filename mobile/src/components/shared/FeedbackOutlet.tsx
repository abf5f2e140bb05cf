import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { watchTouches } from '@/lib/activity';
import { Layer } from '@/platform/layers';
import { useFeedback, type AskedQuestion, type Notice } from '@/stores/feedback';

const NOTICE_TIME = 5000;
/** Above the tab bar and the cart's bar, and clear of the cart on a tablet. */
const ON_SCREEN = { bottom: 96, maxWidth: 420 } as const;
/** A phone's sheet has its fields at the bottom. */
const OVER_SHEET = { ...ON_SCREEN, top: 112, bottom: 'auto' } as const;
const GUTTER = { marginHorizontal: 16 };
const dismissNotice = () => useFeedback.setState({ notice: null });

function NoticeBar({ notice, overSheet }: { notice: Notice; overSheet: boolean }) {
  const bottom = useFeedback(({ footerHeight }) => Math.max(footerHeight, ON_SCREEN.bottom));
  // Paper's own timer would not start again for a second notice with the same words.
  useEffect(() => {
    const timer = setTimeout(dismissNotice, NOTICE_TIME);
    return () => clearTimeout(timer);
  }, [notice]);
  return (
    <Snackbar
      key={notice.text}
      visible
      elevation={0}
      duration={Infinity}
      action={notice.action}
      style={GUTTER}
      wrapperStyle={overSheet ? OVER_SHEET : { ...ON_SCREEN, bottom }}
      onDismiss={dismissNotice}
    >
      {notice.text}
    </Snackbar>
  );
}

function QuestionDialog({
  title,
  message,
  details,
  confirmLabel,
  cancelLabel,
  danger,
  answer,
}: AskedQuestion) {
  const { t } = useTranslation();
  return (
    <Layer title={title} onClose={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-black/60 p-4" {...watchTouches}>
        <View
          className={`max-h-[88%] w-full gap-4 border border-outline bg-background p-6 ${details ? 'max-w-[600px]' : 'max-w-[480px]'}`}
        >
          <Text variant="heading">{title}</Text>
          <ScrollView className="grow-0" contentContainerClassName="gap-4" tabIndex={details ? 0 : undefined}>
            <Text>{message}</Text>
            {details}
          </ScrollView>
          <View className="mt-2 flex-row flex-wrap justify-end gap-3">
            <Button variant="outline" label={cancelLabel ?? t('Go back')} onPress={() => answer(false)} />
            <Button
              variant={danger ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </View>
    </Layer>
  );
}

/** Draws the current notice and question, if `layer` is the top one. The app's root has no `layer`. */
export function FeedbackOutlet({ layer = 0 }: { layer?: number }) {
  const { notice, question, layers, shielded } = useFeedback();
  if (layers.some((other) => other > layer)) return null;
  return (
    <>
      {notice && <NoticeBar notice={notice} overSheet={layer > 0} />}
      {question && <QuestionDialog {...question} />}
      {shielded && <View className="absolute inset-0" collapsable={false} />}
    </>
  );
}
