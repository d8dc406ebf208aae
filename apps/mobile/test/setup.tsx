import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => require('./fakes/bottomSheet'));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));

// FlashList renders the rows that fit its measured size, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1500 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1500 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));
