// Stands in for native code. A test that cares about one of these modules mocks it again itself.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: () => 'fleetmanager://',
}));

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/Brussels' }],
  getLocales: () => [{ regionCode: 'BE', languageTag: 'fr-BE' }],
}));

jest.mock('expo-notifications', () => require('./fake-notifications').fakeNotifications);

// The real icon loads its font after mounting, which would update every screen outside a test's control.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

// Nothing is laid out here, so the list is told that it has a phone's room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});

// The PDF's pages are drawn in a web view, which the browser tests cover.
jest.mock('@/components/invoices/load-pdf-pages', () => ({
  loadPdfPages: async () => ({ default: 'PdfPages' }),
}));
