import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('expo-localization', () => {
  const localization = jest.requireActual('expo-localization');
  const locales = [
    {
      ...localization.getLocales()[0],
      languageTag: 'en-GB',
      languageCode: 'en',
      regionCode: 'GB',
      measurementSystem: 'uk',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
    },
  ];
  return {
    ...localization,
    getLocales: jest.fn(() => locales),
    useLocales: jest.fn(() => locales),
  };
});

// Jest has no layout engine, and FlashList renders no rows until it has measured its viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

setUpTests();
