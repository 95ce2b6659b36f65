import {createElement} from 'react';
import {AppRegistry} from 'react-native';

import {App} from '@/app/App';
import {createNativeServices} from '@/shared/device/native/createNativeServices';

import {name as componentName} from './app.json';
import {version} from './package.json';

// Reached through `adb reverse`. A release build fails without APP_API_URL.
const DEBUG_API_URL = 'http://127.0.0.1:8000';

// Babel inlines both variables from the build's environment.
const apiUrl = process.env.APP_API_URL || DEBUG_API_URL;
const sentryDsn = process.env.APP_SENTRY_DSN;

const services = createNativeServices({apiUrl, sentryDsn});
const config = {apiUrl, version};

function Root() {
  return createElement(App, {services, config});
}

AppRegistry.registerComponent(componentName, () => Root);
