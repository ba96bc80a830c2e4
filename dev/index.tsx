import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { type ReactNode, use } from 'react';
import { ServicesProvider } from '../src/context/services-context';
import { createPreviewServices } from './preview-services';

const servicesPromise = createPreviewServices();

export function Preview(): ReactNode {
  return (
    <ServicesProvider services={use(servicesPromise)}>
      <ExpoRoot context={require.context('../src/app')} />
    </ServicesProvider>
  );
}

registerRootComponent(Preview);
