// uuid needs crypto.getRandomValues, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';

// Babel inlines API_BASE_URL. metro.config.js refuses a release bundle without an HTTPS value.
const services = createNativeServices(process.env.API_BASE_URL || 'http://localhost:8000');

function NativeApp() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => NativeApp);
