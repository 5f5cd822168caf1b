// @exodus/bytes probes for UTF-16 at import. Expo's decoder rejects the label in a way that only Jest surfaces.
globalThis.TextDecoder = require('node:util').TextDecoder;

// There is no layout under Jest. The window is tall enough for FlashList to render the rows that tests look at.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
