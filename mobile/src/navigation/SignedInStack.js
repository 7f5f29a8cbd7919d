import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useUploadResumer } from '../hooks/useUploadResumer';
import { useTheme } from '../theme';
import { navigationRef } from '../services/navigationRef';
import { RoleTabs } from './RoleTabs';
import { backgroundEffects, stackScreens } from './routes';

const Stack = createNativeStackNavigator();

// An iOS modal sheet would cover the toasts, so forms slide up as ordinary screens.
// They take no back swipe: `usePreventRemove` hears of one while UIKit is still undoing it, and a
// sheet that is presented during a transition can freeze the app.
const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

function BackgroundEffect({ useEffectHook }) {
  useEffectHook();
  return null;
}

export function SignedInStack() {
  const { colors, isDark } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colors.page } };

  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {stackScreens.map(({ name, component, modal }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={modal ? FORM_OPTIONS : undefined}
          />
        ))}
      </Stack.Navigator>
      {[useUploadResumer, ...backgroundEffects].map((hook, index) => (
        <BackgroundEffect key={index} useEffectHook={hook} />
      ))}
    </NavigationContainer>
  );
}
