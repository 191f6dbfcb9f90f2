import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { IconButton } from '@/ui/buttons/IconButton';

export function BackButton(): ReactElement {
  const router = useRouter();
  // A screen that a link opened has no history.
  const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
  return <IconButton icon={ChevronLeft} iconSize={26} label="Back" onPress={goBack} />;
}
