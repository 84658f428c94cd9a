jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-config', () => ({ Config: {} }));
jest.mock('../../App', () => ({ App: () => null }));
jest.mock('../../src/services/native-services', () => ({
  createNativeServices: options => options,
}));
jest.mock('../../src/services/storage/native-secret-storage', () => ({}));

/** Loads an entry point and returns the services that its root component passes to `App`. */
function loadServices(entryPath, { apiUrl, scriptURL }) {
  jest.resetModules();
  const { AppRegistry, NativeModules } = require('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  NativeModules.SourceCode.getConstants = () => ({ scriptURL });
  require('react-native-config').Config.API_URL = apiUrl;

  require(entryPath);

  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent()().props.services;
}

describe('the release entry point', () => {
  const apiUrl = 'https://api.iscrivo.test';

  it('uses API_URL', () => {
    expect(loadServices('../../index', { apiUrl }).apiUrl).toBe(apiUrl);
  });

  it.each(['http://api.iscrivo.test', '', undefined])('refuses the API_URL %p', invalidUrl => {
    expect(() => loadServices('../../index', { apiUrl: invalidUrl })).toThrow('https://');
  });

  it('reports the store as unavailable', async () => {
    const { billing } = loadServices('../../index', { apiUrl });

    await expect(billing.getProducts()).rejects.toThrow('no store implementation');
  });
});

describe('the debug entry point', () => {
  const scriptURL = 'http://laptop.test:8081/dev/index.bundle?platform=ios';

  it("uses port 8000 of Metro's host", () => {
    expect(loadServices('../../dev/index', { scriptURL }).apiUrl).toBe('http://laptop.test:8000');
  });

  it('prefers API_URL', () => {
    const apiUrl = 'http://staging.test';

    expect(loadServices('../../dev/index', { apiUrl, scriptURL }).apiUrl).toBe(apiUrl);
  });

  it('offers the products of the fake store', async () => {
    const { billing } = loadServices('../../dev/index', { scriptURL });

    expect(await billing.getProducts()).toHaveLength(2);
  });
});
