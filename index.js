import React from 'react';
import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {createStore} from './data/store/createStore';
import {installGlobalErrorHandler} from './services/crashReporting/installGlobalErrorHandler';
import {createServices} from './services/createServices';

// Created outside React: Android delivers reminders to this bundle without rendering a root.
const services = createServices();
installGlobalErrorHandler(services.crashReporter);
const store = createStore(services);

function Root() {
  return <App services={services} store={store} />;
}

AppRegistry.registerComponent(appName, () => Root);
