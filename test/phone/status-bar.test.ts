import { Appearance } from 'react-native';
import { openCamera, renderSettings } from '../support/app/flows';
import { pickOption, pressButton } from '../support/app/interactions';
import { setSystemColorScheme } from '../support/app/phone';
import { listHostElements } from '../support/app/queries';

function getStatusBarStyle() {
  return listHostElements('RNSScreen').at(-1)!.props.statusBarStyle;
}

describe('the status bar', () => {
  it.each([
    ['Light', 'dark', 'dark'],
    ['Dark', 'light', 'light'],
    ['System', 'light', 'dark'],
    ['System', 'dark', 'light'],
  ] as const)(
    'with the %s theme on a %s system is %s',
    async (appearance, scheme, expectedStyle) => {
      setSystemColorScheme(scheme);
      await renderSettings();

      await pickOption(/^Appearance/, appearance);

      expect(getStatusBarStyle()).toBe(expectedStyle);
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

      expect(getStatusBarStyle()).toBe('light');
    });

    it('is dark again after the camera', async () => {
      await openCamera();

      await pressButton('Back');

      expect(getStatusBarStyle()).toBe('dark');
    });
  });
});

it.each([
  ['Light', 'light'],
  ['System', 'auto'],
])('applies the %s theme to system surfaces', async (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderSettings();

  await pickOption(/^Appearance/, appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
