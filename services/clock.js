import {getTimeZone} from 'react-native-localize';

export const clock = {
  getTimestamp: () => Date.now(),
  // Read from the OS on every call: Hermes caches the zone of `Date` until the process restarts.
  getTimeZone: () => getTimeZone(),
};
