import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/app/App';
import { createExpoDevice } from './src/device/expo/createExpoDevice';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must hold the address of the Awning server');
const device = createExpoDevice();

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { apiUrl, device }));
