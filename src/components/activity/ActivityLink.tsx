import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ListCard, ListRow } from '@/ui/rows/ListRow';
import { getActivityHref } from '../routes';

export function ActivityLink({ symbol }: { symbol: string }): ReactElement {
  const router = useRouter();
  return (
    <ListCard>
      <ListRow
        label={`All ${symbol} activity`}
        onPress={() => router.navigate(getActivityHref(symbol))}
      />
    </ListCard>
  );
}
