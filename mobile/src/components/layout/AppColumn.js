import { View } from 'react-native';
import { COLUMN_WIDTH, themedStyles } from '../../theme';

/** The whole width of a phone, and a centred column in a wide window. */
export function AppColumn({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}));
