import { Redirect, router, Stack, useFocusEffect, usePathname, useUnstableGlobalHref } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useSession } from '@/hooks/useSession';

/** Where the user was heading when they were asked to sign in. */
let wanted = '/';

/** Leads to the sign-in screen, and back here afterwards unless the user chose to sign out. */
export function ToSignIn(): null {
  const [href] = useState(useUnstableGlobalHref());
  useFocusEffect(
    useCallback(() => {
      wanted = useSession.getState().refused === false ? '/' : href;
      router.replace('/sign-in');
    }, [href]),
  );
  return null;
}

/** The screens before the sign-in. A reset link opens whoever is signed in. */
export function Entrance(): ReactElement | null {
  const phase = useSession((session) => session.phase);
  const resetting = usePathname() === '/reset-password';
  if (phase === 'starting') return null;
  if (phase !== 'signedOut' && !resetting) return <Redirect href={wanted} />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
