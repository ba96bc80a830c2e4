import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesProvider } from './src/context/services-context';
import { createDeviceServices } from './src/services/device/device-services';

const services = createDeviceServices();

/** Exported so that Fast Refresh picks up added and removed routes. */
export function App(): ReactNode {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={require.context('./src/app')} />
    </ServicesProvider>
  );
}

registerRootComponent(App);
