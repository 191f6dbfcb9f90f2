export { SignalScreen as default } from '@/features/signals/SignalScreen';
