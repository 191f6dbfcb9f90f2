export { PositionDetailScreen as default } from '@/features/positions/PositionDetailScreen';
