export { SignalsScreen as default } from '@/features/signals/SignalsScreen';
