import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Removed } from '@/components/account/Removed';
import { Spinner } from '@/components/ui/Spinner';
import { useSession } from '@/hooks/useSession';
import { sendProfile } from '@/services/account/profile';
import { afterEachSync } from '@/services/sync';
import { Banners } from './Banners';
import { ToSignIn } from './gate';
import { TopBar } from './TopBar';

/** The one screen that stays open to a removed member. */
const EXPORT = 'inspections/[id]/export';

/** Everything behind the sign-in. */
export function Workspace(): ReactElement {
  const phase = useSession((session) => session.phase);
  useEffect(() => afterEachSync(sendProfile), []);
  if (phase === 'signedOut') return <ToSignIn />;
  if (phase !== 'signedIn' && phase !== 'removed') return <Spinner />;
  const removed = phase === 'removed';
  return (
    <View className="flex-1 bg-page">
      <TopBar bare={removed} />
      <View role="main" className="flex-1">
        {!removed && <Banners />}
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => (removed && route.name !== EXPORT ? <Removed /> : children)}
        />
      </View>
    </View>
  );
}
