import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useFeedback } from '@/stores/feedback';

const NOTICE_TIME = 5000;
/** Above the tab bar and a screen's main button. */
const noticePlace = { bottom: 96, maxWidth: 560, alignSelf: 'center' } as const;
const dismissNotice = () => useFeedback.setState({ notice: null });

/** Draws the current notice and question, if `layer` is the top one. The app's root has no `layer`. */
export function FeedbackOutlet({ layer }: { layer?: string }) {
  const { t } = useTranslation();
  const { notice, question, layers } = useFeedback();
  if (layers.at(-1) !== layer) return null;
  return (
    <>
      {notice && (
        <Snackbar
          key={notice.text}
          visible
          elevation={0}
          duration={NOTICE_TIME}
          action={notice.action}
          wrapperStyle={noticePlace}
          onDismiss={dismissNotice}
        >
          {notice.text}
        </Snackbar>
      )}
      {question && (
        <Modal
          transparent
          statusBarTranslucent
          aria-label={question.title}
          onRequestClose={() => question.answer(false)}
          supportedOrientations={['portrait', 'landscape']}
        >
          <View className="flex-1 items-center justify-center bg-black/60 p-4">
            <View className="w-full max-w-[480px] gap-4 border border-outline bg-background p-6">
              <Text variant="heading">{question.title}</Text>
              <Text>{question.message}</Text>
              <View className="mt-2 flex-row flex-wrap justify-end gap-3">
                <Button variant="outline" label={t('Go back')} onPress={() => question.answer(false)} />
                <Button
                  variant={question.danger ? 'danger' : 'primary'}
                  label={question.confirmLabel}
                  onPress={() => question.answer(true)}
                />
              </View>
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}
