import { useIsRestoring } from '@tanstack/react-query';
import { QueryPlaceholder } from '../components/data';
import { useConfigQuery } from '../hooks/account/useConfig';
import { MeContext, useMeQuery } from '../hooks/account/useMe';
import { FirstRunScreen } from '../screens/FirstRunScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useSession } from '../stores/session';
import { SignedInStack } from './SignedInStack';

function SignedIn() {
  const query = useMeQuery();
  const me = query.data;
  if (!me) return <QueryPlaceholder query={query} />;

  const isNew = !me.displayName || me.roles.length === 0;
  return <MeContext value={me}>{isNew ? <FirstRunScreen /> : <SignedInStack />}</MeContext>;
}

export function RootNavigator() {
  const isSignedIn = useSession((state) => state.isSignedIn);
  const isRestoring = useIsRestoring();
  useConfigQuery();

  if (isRestoring) return null;
  return isSignedIn ? <SignedIn /> : <WelcomeScreen />;
}
