export { CircleEditor as default } from '@/features/map/presentation/screens/circle-editor';
