export { OrderDetailScreen as default } from '@/features/positions/OrderDetailScreen';
