export { WelcomeScreen as default } from '@/features/connect/WelcomeScreen';
