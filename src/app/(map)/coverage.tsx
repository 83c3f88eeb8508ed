export { CoverageSheet as default } from '@/features/item-list/presentation/coverage-sheet';
