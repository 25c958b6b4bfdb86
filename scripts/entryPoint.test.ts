jest.mock('../src/app/App', () => () => null);
jest.mock('../src/shared/device/native', () => ({
  createNativeDevice: () => ({}),
}));

function loadAppConfig(isDebugBuild) {
  jest.resetModules();
  const registerComponent = jest
    .spyOn(require('react-native').AppRegistry, 'registerComponent')
    .mockImplementation();
  jest.replaceProperty(globalThis, '__DEV__', isDebugBuild);
  require('../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent()().props.config;
}

afterEach(() => jest.restoreAllMocks());

it('gives a release build no server address and no plain HTTP', () => {
  expect(loadAppConfig(false)).toEqual({
    defaultServerUrl: null,
    allowsHttp: false,
  });
});

it('points a debug build at the development computer', () => {
  expect(loadAppConfig(true)).toEqual({
    defaultServerUrl: 'http://localhost:8000',
    allowsHttp: true,
  });
});
