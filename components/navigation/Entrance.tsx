import { DrawerActions } from '@react-navigation/native';
import { Stack, useFocusEffect, useNavigation, usePathname } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useSession } from '@/hooks/useSession';

/** The drawer's route for everything behind the sign-in. */
export const WORKSPACE = '(app)';

/** Returns to the workspace as it was left, which is how a link survives the sign-in. */
function ToWorkspace(): null {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.dispatch(DrawerActions.jumpTo(WORKSPACE)), [navigation]));
  return null;
}

/** The screens before the sign-in. A reset link opens whoever is signed in. */
export function Entrance(): ReactElement {
  const phase = useSession((session) => session.phase);
  const resetting = usePathname() === '/reset-password';
  return (
    <>
      {phase !== 'starting' && phase !== 'signedOut' && !resetting && <ToWorkspace />}
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <>{(phase === 'signedOut' || route.name === 'reset-password') && children}</>
        )}
      />
    </>
  );
}
