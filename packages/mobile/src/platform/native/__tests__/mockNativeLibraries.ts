// Mocks the native code that both platforms share, for tests of the whole
// native platform. Import it before any adapter.

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => false,
  mkdir: async () => {},
  writeFile: async () => {},
}));
jest.mock('@op-engineering/op-sqlite', () => ({
  open() {
    const connection = jest
      .requireActual('../../../../test/sqliteConnection')
      .openMemoryConnection();
    return {
      execute: async (sql, parameters) => ({
        rows: await (await connection).execute(sql, parameters),
      }),
    };
  },
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-audio-api', () => ({}));
jest.mock('react-native-ble-manager', () => ({
  start: () => Promise.reject('No bluetooth support'),
}));
jest.mock('react-native-device-info', () => ({
  getModel: () => 'Pixel 9',
  getVersion: () => '1.0.0',
  getPowerState: async () => ({ batteryLevel: 0.8 }),
  isLocationEnabled: async () => true,
}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-maps', () => jest.requireActual('./mockMaps'));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => {
  const storage = jest.requireActual('react-native-mmkv').createMMKV();
  return { createMMKV: () => storage };
});
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);
jest.mock('react-native-share', () => ({}));
jest.mock('../specs/NativeDevice', () => ({
  getApiUrl: () => 'https://api.wavetrail.test',
  getUptimeMs: () => performance.now(),
  isScreenOn: () => true,
  setKeepScreenOn: jest.fn(),
}));
jest.mock('../specs/NativeImage', () => ({}));

jest.requireActual('react-native').NativeModules.RNDeviceInfo = {
  addListener() {},
  removeListeners() {},
};
