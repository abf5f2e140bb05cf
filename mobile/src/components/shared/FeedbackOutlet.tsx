import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { watchTouches } from '@/lib/activity';
import { Layer } from '@/platform/layers';
import { useFeedback, type AskedQuestion } from '@/stores/feedback';
import { NoticeBar } from './NoticeBar';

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
  // A notice often comes with a change of screen, which is drawn first.
  const shown = useDeferredValue(notice);
  if (layers.some((other) => other > layer)) return null;
  return (
    <>
      {notice && shown && <NoticeBar notice={shown} overSheet={layer > 0} />}
      {question && <QuestionDialog {...question} />}
      {shielded && <View className="absolute inset-0" collapsable={false} />}
    </>
  );
}
