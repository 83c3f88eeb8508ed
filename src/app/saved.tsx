export { SavedScreen as default } from '@/features/item-list/presentation/saved-screen';
