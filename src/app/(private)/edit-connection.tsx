export { EditConnectionScreen as default } from '@/features/connect/EditConnectionScreen';
