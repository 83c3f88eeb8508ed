export { MarkerSheet as default } from '@/features/map/presentation/screens/marker-sheet';
