import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { Config } from 'react-native-config';
import { App } from './App';
import { name as appName } from './app.json';
import { unavailableBilling } from './src/services/billing/unavailable-billing';
import { createNativeServices } from './src/services/native-services';

const apiUrl = Config.API_URL;
if (!apiUrl?.startsWith('https://')) {
  throw new Error(`API_URL in .env.release must start with https://; it is ${apiUrl}.`);
}

const services = createNativeServices({ apiUrl, billing: unavailableBilling });

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
