import { ScrollView, StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { GUTTER } from '../../theme';

export function ScreenBody({ scroll, padded = true, bottomSpace, scrollRef, onRefresh, children }) {
  const refreshControl = usePullToRefresh(onRefresh);
  if (!scroll) return <View style={styles.fill}>{children}</View>;

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.fill}
      contentContainerStyle={[
        styles.content,
        padded && styles.padded,
        { paddingBottom: bottomSpace },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 16 },
  padded: { paddingHorizontal: GUTTER, paddingTop: 8 },
});
