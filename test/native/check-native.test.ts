import path from 'node:path';
import { findUnlinkedPackages } from '../../scripts/native/autolinking';
import { findDevelopmentModules } from '../../scripts/native/bundle';

describe('findDevelopmentModules', () => {
  it.each(['dev/fake-billing.ts', 'test/fake.ts', 'e2e/fixtures.ts'])('reports %s', modulePath => {
    expect(findDevelopmentModules([path.resolve(modulePath)])).toEqual([modulePath]);
  });

  it.each(['src/services/device/device.ts', 'node_modules/library/dev/index.js'])(
    'accepts %s',
    modulePath => {
      expect(findDevelopmentModules([path.resolve(modulePath)])).toEqual([]);
    },
  );
});

describe('findUnlinkedPackages', () => {
  const config = {
    dependencies: { 'react-native-svg': { platforms: { android: null, ios: {} } } },
  };

  it('reports a native package that is not linked', () => {
    expect(findUnlinkedPackages(['react-native-svg'], config, 'android')).toEqual([
      'react-native-svg',
    ]);
  });

  it('accepts a linked package', () => {
    expect(findUnlinkedPackages(['react-native-svg'], config, 'ios')).toEqual([]);
  });

  it('accepts a package without native sources', () => {
    expect(findUnlinkedPackages(['axios'], config, 'android')).toEqual([]);
  });
});
