import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Root } from '@/root/Root';
import { createPreviewServices } from './createPreviewServices';
import './preview.css';
import { PreviewPanel } from './PreviewPanel';

const services = createPreviewServices();

function Preview(): ReactElement {
  return (
    <>
      <main className="phone">
        <Root services={services} />
      </main>
      <PreviewPanel services={services} />
    </>
  );
}

registerRootComponent(Preview);
