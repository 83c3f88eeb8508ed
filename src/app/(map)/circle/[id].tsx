export { CircleSheet as default } from '@/features/map/presentation/screens/circle-sheet';
