export { NoSheet as default } from '@/features/map/presentation/screens/no-sheet';
