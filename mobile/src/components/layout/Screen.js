import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, themedStyles, TOUCH_TARGET } from '../../theme';
import { IconButton, Row, Text } from '../ui';
import { ScreenBody } from './ScreenBody';

function Header({ title, modal, onBack, action }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  return (
    <Row style={[styles.header, { marginTop: top }]}>
      <IconButton
        icon={modal ? 'close' : 'arrow-back'}
        label={modal ? 'Close' : 'Back'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Text center variant="heading" aria-level={1} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

export function Screen({
  header = true,
  scroll = true,
  footer,
  scrollRef,
  onRefresh,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {header && <Header {...headerProps} />}
      <ScreenBody
        scroll={scroll}
        padded={header}
        bottomSpace={GUTTER + (footer ? 0 : bottom)}
        scrollRef={scrollRef}
        onRefresh={onRefresh}
      >
        {children}
      </ScreenBody>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom, 16) }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { minHeight: 56, paddingHorizontal: 8 },
  title: { flex: 1 },
  action: { minWidth: TOUCH_TARGET, alignItems: 'flex-end' },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
