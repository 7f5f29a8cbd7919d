import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR } from '../theme';

export const useTabBarOffset = () => Math.max(useSafeAreaInsets().bottom, TAB_BAR.inset);

/** The room to leave at the bottom of a tab screen, under the floating bar. */
export const useTabBarClearance = () => useTabBarOffset() + TAB_BAR.height + 16;
