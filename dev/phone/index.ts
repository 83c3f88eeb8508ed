import { createDevelopmentSubscriptionAdapters } from '@dev/adapters/subscription';
import Constants from 'expo-constants';

import { createDeviceAdapters } from '@/bootstrap/device-adapters';
import { registerApp } from '@/bootstrap/register-app';

// The development server runs on the same computer as Metro.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

registerApp({
  ...createDeviceAdapters(),
  subscription: createDevelopmentSubscriptionAdapters(
    `http://${hostname}:8000`
  ),
});
