jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The stack navigator and react-native-modal read this deprecated export on import.
const {warn} = console;
console.warn = (message, ...args) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    warn(message, ...args);
  }
};
