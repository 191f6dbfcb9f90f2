import { showToast } from '@/ui/feedback/toast';

export function showStorageFailure(title: string): void {
  showToast({ tone: 'negative', title, detail: 'The phone’s storage could not be written.' });
}
