import './src/native/polyfills';
import { createElement, useState } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/native/native-services';

// Android mounts Root again for each new activity, which has a launch URL of its own.
function Root() {
  const [services] = useState(createNativeServices);
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
