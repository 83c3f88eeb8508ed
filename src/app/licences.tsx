export { LicencesScreen as default } from '@/features/settings/presentation/licences-screen';
