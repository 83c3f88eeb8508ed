import { createDeviceAdapters } from '@/bootstrap/device-adapters';
import { registerApp } from '@/bootstrap/register-app';
import { createDeviceSubscriptionAdapters } from '@/bootstrap/services/device-subscription-adapters';

// A release build fails unless this is an https URL; see docs/release.md.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

registerApp({
  ...createDeviceAdapters(),
  subscription: createDeviceSubscriptionAdapters(apiUrl),
});
