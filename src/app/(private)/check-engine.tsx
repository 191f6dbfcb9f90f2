export { CheckEngineScreen as default } from '@/features/diagnostics/CheckEngineScreen';
