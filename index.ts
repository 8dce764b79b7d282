import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { PhoneDatePicker } from '@/components/form/PhoneDatePicker';
import { phoneDevice } from '@/services/device/phone';
import { App } from './App';

const ports = { device: phoneDevice(Constants.expoConfig?.extra?.serverUrl), DatePicker: PhoneDatePicker };

registerRootComponent(() => createElement(App, { ports }));
