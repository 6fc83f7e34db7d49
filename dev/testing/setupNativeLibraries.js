/* global jest */
// Each UI library's own stand-in for its native half.
require('@shopify/flash-list/jestSetup');
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Only a bundler compiles the style sheet.
jest.mock('../../global.css', () => ({}));
