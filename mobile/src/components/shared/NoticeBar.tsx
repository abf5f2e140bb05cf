import { useEffect } from 'react';
import { Snackbar } from 'react-native-paper';
import { useFeedback, type Notice } from '@/stores/feedback';

const NOTICE_TIME = 5000;
/** Above the tab bar and the cart's bar, and clear of the cart on a tablet. */
const ON_SCREEN = { bottom: 96, maxWidth: 420 } as const;
/** A phone's sheet has its fields at the bottom. */
const OVER_SHEET = { ...ON_SCREEN, top: 112, bottom: 'auto' } as const;
const GUTTER = { marginHorizontal: 16 };
const dismissNotice = () => useFeedback.setState({ notice: null });

export function NoticeBar({ notice, overSheet }: { notice: Notice; overSheet: boolean }) {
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
