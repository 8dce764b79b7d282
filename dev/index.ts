import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import type { Ports } from '@/contexts/PortsContext';
import { localPushGateway } from './device/localPush';

/** `npm run dev` has the server on a port of its own. An exported build is served from the server's origin. */
const port = process.env.EXPO_PUBLIC_SERVER_PORT;

// Each side's modules fail to load on the other, so they are required only where they run.
function portsHere(): Ports {
  if (Platform.OS === 'web') {
    const { browserPorts } = require('./device/browser') as typeof import('./device/browser');
    return browserPorts(port ? `http://${location.hostname}:${port}` : location.origin);
  }
  const { phoneDevice } = require('@/services/device/phone') as typeof import('@/services/device/phone');
  const { PhoneDatePicker } =
    require('@/components/form/PhoneDatePicker') as typeof import('@/components/form/PhoneDatePicker');
  const [host] = String(Constants.expoConfig?.hostUri).split(':');
  return { device: phoneDevice(`http://${host}:${port}`), DatePicker: PhoneDatePicker };
}

const ports = portsHere();
ports.device.push = localPushGateway(ports.device.serverUrl);

registerRootComponent(() => createElement(App, { ports }));
