import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { GUTTER, themedStyles } from '../../theme';
import { Notice, Touchable } from '../ui';

// Below the header, so that the back button stays in reach.
const HEADER_HEIGHT = 56;

function ToastCard({ text1, text2, hide, props: { tone, onPress } }) {
  const styles = useStyles();
  const notice = <Notice announce tone={tone} title={text1} message={text2} style={styles.card} />;
  if (!onPress) return <View style={[styles.frame, styles.untouchable]}>{notice}</View>;

  function open() {
    hide();
    onPress();
  }
  return (
    <Touchable
      aria-label={[text1, text2].filter(Boolean).join(': ')}
      onPress={open}
      style={styles.frame}
    >
      {notice}
    </Touchable>
  );
}

const config = { notice: (toast) => toast.isVisible && <ToastCard {...toast} /> };

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  // Without a type, the library starts with an invisible toast of its own that takes the focus.
  return <Toast type="notice" config={config} topOffset={top + HEADER_HEIGHT} />;
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { width: '100%', paddingHorizontal: GUTTER },
  untouchable: { pointerEvents: 'none' },
  card: { borderWidth: 1, borderColor: colors.outline, boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)' },
}));
