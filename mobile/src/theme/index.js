import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { usePreferences } from '../stores/preferences';
import { palettes } from './palettes';

export * from './metrics';

const themes = {
  dark: { name: 'dark', isDark: true, colors: palettes.dark },
  light: { name: 'light', isDark: false, colors: palettes.light },
};

// Read once for the whole app. A browser skips its change event if the value is read again first,
// which would leave a screen half in each theme.
const useSystemScheme = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState({ colorScheme }));

export function useTheme() {
  const appearance = usePreferences((state) => state.appearance);
  const system = useSystemScheme((state) => state.colorScheme);
  return themes[appearance === 'system' ? system : appearance] ?? themes.dark;
}

/** Makes a hook that returns the styles for the current theme, built once per theme. */
export function themedStyles(describe) {
  const sheets = {};
  return function useStyles() {
    const theme = useTheme();
    sheets[theme.name] ??= StyleSheet.create(describe(theme));
    return sheets[theme.name];
  };
}
