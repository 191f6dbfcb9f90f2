import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { Services } from '@/services/Services';
import { AppProviders } from './AppProviders';

const routes = require.context('../app');

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
