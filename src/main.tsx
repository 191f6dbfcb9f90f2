import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Root } from '@/root/Root';
import { createExpoServices } from '@/services/expo/createExpoServices';

const services = createExpoServices();

function App(): ReactElement {
  return <Root services={services} />;
}

registerRootComponent(App);
