import { NativeModules } from 'react-native';
import { openCamera, renderSettings } from '../support/app/flows';
import { pickOption, pressButton } from '../support/app/interactions';
import { setSystemColorScheme } from '../support/app/phone';

describe('the status bar', () => {
  // StatusBar sends only a style that differs from the last one, also across tests.
  let barStyle: string;
  beforeAll(() => {
    NativeModules.StatusBarManager.setStyle.mockImplementation((style: string) => {
      barStyle = style;
    });
  });

  it.each([
    ['Light', 'dark', 'dark-content'],
    ['Dark', 'light', 'light-content'],
    ['System', 'light', 'dark-content'],
    ['System', 'dark', 'light-content'],
  ] as const)(
    'with the %s theme on a %s system is %s',
    async (appearance, scheme, expectedStyle) => {
      setSystemColorScheme(scheme);
      await renderSettings();

      await pickOption(/^Appearance/, appearance);

      expect(barStyle).toBe(expectedStyle);
    },
  );

  describe('with the light theme', () => {
    beforeEach(async () => {
      await renderSettings();
      await pickOption(/^Appearance/, 'Light');
      await pressButton('Back');
    });

    it('is light over the camera', async () => {
      await openCamera();

      expect(barStyle).toBe('light-content');
    });

    it('is dark again after the camera', async () => {
      await openCamera();

      await pressButton('Back');

      expect(barStyle).toBe('dark-content');
    });
  });
});
