import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

// A screen test waits on storage, sync and navigation, which is slow on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// Animations end at once, so a sheet opens and closes within the press that triggers it.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList draws no rows until it has measured itself, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 2000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});

// react-native-modal uses InteractionManager, which this React Native version only deprecates.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const warnOnce = jest.requireActual('react-native/Libraries/Utilities/warnOnce').default;
  return {
    __esModule: true,
    default: (key: string, message: string) =>
      key === 'interaction-manager-deprecated' || warnOnce(key, message),
  };
});
