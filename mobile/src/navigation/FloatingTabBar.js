import { Platform, View } from 'react-native';
import { Icon, Text, Touchable } from '../components/ui';
import { useTabBarOffset } from '../hooks/useTabBarClearance';
import { fonts, radii, TAB_BAR, themedStyles } from '../theme';
import { TABS } from './tabs';
import { useTabCounts } from './useTabCounts';

// VoiceOver has no tab role, and wouldn't say that a tab can be pressed.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const MOST_COUNTED = 9;

export function FloatingTabBar({ state, navigation }) {
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const counts = useTabCounts();

  function open({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map((route, index) => {
        const { title, icon } = TABS[route.name];
        const count = counts[route.name];
        const isActive = index === state.index;
        const tone = isActive ? 'accent' : 'muted';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={count ? `${title}, ${count} waiting` : title}
            aria-selected={isActive}
            onPress={() => open(route)}
            style={styles.tab}
          >
            <View>
              <Icon name={isActive ? icon : `${icon}-outline`} size={23} tone={tone} />
              {count > 0 && (
                <View style={styles.badge}>
                  <Text center tone="onFill" allowFontScaling={false} style={styles.title}>
                    {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
                  </Text>
                </View>
              )}
            </View>
            <Text tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.title}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: TAB_BAR.inset,
    right: TAB_BAR.inset,
    height: TAB_BAR.height,
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.floating,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.16)',
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
  badge: {
    position: 'absolute',
    top: -6,
    right: -10,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.dangerFill,
  },
  title: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
}));
