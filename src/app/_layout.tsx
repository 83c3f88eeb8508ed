export { RecoveryScreen as ErrorBoundary } from '@/bootstrap/recovery-screen';
export { RootStack as default } from '@/bootstrap/root-stack';

// The map is mounted below a screen that opens from a link.
export const unstable_settings = { anchor: '(map)' };
