export { RestoreScreen as default } from '@/features/subscription/presentation/screens/restore-screen';
