import { DrawerActions } from '@react-navigation/native';
import { Stack, useFocusEffect, useNavigation } from 'expo-router';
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

function Gate({ name, children }: { name: string; children: ReactElement }): ReactElement | null {
  const phase = useSession((session) => session.phase);
  if (phase === 'starting') return null;
  return phase === 'signedOut' || name === 'reset-password' ? children : <ToWorkspace />;
}

/** The screens before the sign-in. A reset link opens whoever is signed in. */
export function Entrance(): ReactElement {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <Gate name={route.name}>{children}</Gate>}
    />
  );
}
