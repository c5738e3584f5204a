// Stand-ins for the native modules that every screen touches.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after the first unlock',
    async getItemAsync(key) {
      const item = items.get(key);
      if (
        item &&
        require('./phone').phone.isLocked &&
        !item.keychainAccessible
      ) {
        throw new Error('User interaction is not allowed');
      }
      return item?.value ?? null;
    },
    setItemAsync: async (key, value, options) =>
      void items.set(key, { value, ...options }),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  ...require('./phone').modules.location,
}));
jest.mock('expo-notifications', () => require('./phone').modules.notifications);
jest.mock(
  'expo-background-task',
  () => require('./phone').modules.backgroundTask,
);
jest.mock('expo-task-manager', () => require('./phone').modules.taskManager);
jest.mock('expo-widgets', () => require('./phone').modules.widgets);
require('@shopify/flash-list/jestSetup');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: ({ children }) => children,
  Marker: ({ children }) => children,
  Polyline: () => null,
}));
