import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from './App';
import { createServices } from './services/createServices';

const services = createServices(process.env.EXPO_PUBLIC_SERVER_URL);

registerRootComponent(() => <App services={services} />);
