import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TopBar } from './TopBar';

/** Everything behind the sign-in. */
export function Workspace(): ReactElement {
  return (
    <View className="flex-1 bg-page">
      <TopBar />
      <View role="main" className="flex-1">
        <Stack screenOptions={{ headerShown: false }} />
      </View>
    </View>
  );
}
