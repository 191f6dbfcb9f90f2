export {
  SessionLayout as default,
  sessionLayoutSettings as unstable_settings,
} from '@/root/SessionLayout';
