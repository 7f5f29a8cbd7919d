import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { GUTTER, themedStyles } from '../../theme';
import { Row, Text } from '../ui';
import { ScreenBody } from './ScreenBody';

export function TabScreen({ title, action, scroll = true, onRefresh, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const clearance = useTabBarClearance();
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <Row spread style={styles.header}>
        <Text variant="title">{title}</Text>
        {action}
      </Row>
      <ScreenBody scroll={scroll} bottomSpace={clearance} onRefresh={onRefresh}>
        {children}
      </ScreenBody>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { minHeight: 72, paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 12 },
}));
