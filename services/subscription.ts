import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

export type SubscriptionStatus = 'active' | 'expired';

export interface SubscriptionService {
  getStatus(): Promise<SubscriptionStatus>;
  purchase(): Promise<void>;
}

/** A team's status as stored on this device; active until `expired` is stored. */
export function localSubscription(teamId: string): SubscriptionService {
  const key = `subscription/${teamId}`;
  return {
    getStatus: async () => ((await AsyncStorage.getItem(key)) === 'expired' ? 'expired' : 'active'),
    purchase: () => AsyncStorage.setItem(key, 'active'),
  };
}

export const useSubscription = create<{ status: SubscriptionStatus; service?: SubscriptionService }>(() => ({
  status: 'active',
}));

export async function followSubscription(service: SubscriptionService): Promise<void> {
  useSubscription.setState({ service, status: await service.getStatus() });
}

export async function renewSubscription(): Promise<void> {
  const { service } = useSubscription.getState();
  if (!service) return;
  await service.purchase();
  await followSubscription(service);
}
