// The browser preview's entry. docs/development.md lists its URL parameters.
import {createRoot} from 'react-dom/client';
import {StyleSheet, View} from 'react-native';
import {enableScreens} from 'react-native-screens';

import App from '../App';
import {createStore} from '../data/store/createStore';
import {createCrashReporter} from '../services/crashReporting/createCrashReporter';
import {emulateLargeText, emulateLayoutDirection} from './emulatePhoneSettings';
import {createScenario} from './sampleData/scenarios';
import {BrowserDateTimeInput} from './standIns/BrowserDateTimeInput';
import {browserSharing} from './standIns/browserSharing';
import {createBannerNotifier} from './standIns/createBannerNotifier';
import {createBrowserDevice} from './standIns/createBrowserDevice';
import {createPreviewRepositoryOpener} from './standIns/createPreviewRepositoryOpener';

const browserClock = {
  getTimestamp: () => Date.now(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

async function createPreviewServices(parameters) {
  const scenario = parameters.has('scenario')
    ? createScenario(parameters.get('scenario'))
    : null;
  const fault = parameters.get('fault');
  const clock = scenario?.clock ?? browserClock;
  const device = createBrowserDevice({
    languageCode: parameters.get('language'),
    isDirectionKept: !scenario && !parameters.has('language'),
    hasRenderFault: fault === 'render',
  });
  const openRepository = await createPreviewRepositoryOpener({
    scenarioData: scenario?.data,
    fault,
  });
  return {
    openRepository,
    notifier: createBannerNotifier(clock, parameters.get('permission')),
    crashReporter: createCrashReporter({openRepository, url: null, device}),
    clock,
    device,
    sharing: browserSharing,
    DateTimeInput: BrowserDateTimeInput,
  };
}

async function startPreview() {
  const parameters = new URLSearchParams(location.search);
  const services = await createPreviewServices(parameters);
  const isRightToLeft = services.device.isRightToLeft();
  emulateLayoutDirection(isRightToLeft);
  // On by default on a phone: it takes inactive screens out of the view and the focus order.
  enableScreens();
  if (parameters.has('largeText')) {
    emulateLargeText();
  }

  // The benchmark times launch from here, which leaves out building the sample data.
  performance.mark('launch');
  createRoot(document.getElementById('root')).render(
    <View dir={isRightToLeft ? 'rtl' : 'ltr'} style={styles.root}>
      <App services={services} store={createStore(services)} />
    </View>,
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});

startPreview();
