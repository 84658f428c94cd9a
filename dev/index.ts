import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry, NativeModules } from 'react-native';
import { Config } from 'react-native-config';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/services/native-services';
import { nativeSecretStorage } from '../src/services/storage/native-secret-storage';
import { createFakeBilling } from './fake-billing';

const DEV_API_PORT = 8000;

/** The dev API runs on the computer whose Metro served this bundle. */
function getDevApiUrl(): string {
  const bundleUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return `http://${bundleUrl.hostname || 'localhost'}:${DEV_API_PORT}`;
}

const services = createNativeServices({
  apiUrl: Config.API_URL || getDevApiUrl(),
  billing: createFakeBilling({ storage: nativeSecretStorage }),
});

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
