import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSecondTapGuard } from '../../hooks/useGuardedPress';
import { COLUMN_WIDTH, GUTTER, radii, themedStyles } from '../../theme';
import { Row } from './Boxes';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Guarded, or the second half of a double tap would close the sheet that the first has opened. */
function Outside({ onPress }) {
  const { ref, isHeld } = useSecondTapGuard({ enabled: true });
  return (
    <Pressable
      ref={ref}
      aria-hidden
      tabIndex={-1}
      onPress={() => isHeld || onPress()}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function Sheet({ visible, title, onClose, footer, scroll = true, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, GUTTER) }]}
        >
          <Row spread style={styles.header}>
            <Text variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" tone="muted" onPress={onClose} />
          </Row>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
        {/* Last, so that focus starts inside the sheet. */}
        <Outside onPress={onClose} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '88%',
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingLeft: GUTTER, paddingRight: 8, paddingTop: 12, paddingBottom: 4 },
  title: { paddingVertical: 8 },
  body: { paddingHorizontal: GUTTER, paddingVertical: 4, gap: 16 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 16, gap: 8 },
}));
