import { StyleSheet } from 'react-native';
import { BUSINESS_NAME } from '../support/app/fixtures';
import { renderCamera, renderMemberEditor, renderSettings } from '../support/app/flows';
import { pressButton } from '../support/app/interactions';
import { INSETS } from '../support/app/phone';
import { getButton, queryHeading, sumAncestorPadding } from '../support/app/queries';
import { renderSignedInApp } from '../support/app/render-app';

describe('the safe area', () => {
  const SCREENS = {
    'an empty Register': { renderScreen: renderSignedInApp, title: BUSINESS_NAME },
    'a stack screen': { renderScreen: renderMemberEditor, title: 'Edit' },
    'the camera': { renderScreen: renderCamera, title: 'Front of the card' },
  };

  it.each(Object.entries(SCREENS))('holds the title of %s', async (_, { renderScreen, title }) => {
    await renderScreen();

    expect(sumAncestorPadding(queryHeading(title), 'paddingTop')).toBeGreaterThanOrEqual(
      INSETS.top,
    );
  });

  it.each<[string, () => Promise<unknown>]>([
    ['Save', renderMemberEditor],
    ['Take the photo', renderCamera],
    ['Retake', () => renderCamera().then(() => pressButton('Take the photo'))],
    ['Cancel', () => renderSettings().then(() => pressButton('Sign out'))],
  ])('holds %s above the home bar', async (buttonName, renderScreen) => {
    await renderScreen();

    const padding = sumAncestorPadding(getButton(buttonName), 'paddingBottom');
    expect(padding).toBeGreaterThanOrEqual(INSETS.bottom);
  });

  it("extends Register's bar below its buttons by the bottom inset", async () => {
    await renderSignedInApp();

    const button = getButton('Settings');
    const { height, marginTop } = StyleSheet.flatten(button.props.style);
    expect(button.parent).toHaveStyle({ height: marginTop + height + INSETS.bottom });
  });

  it('pads both sides of a screen', async () => {
    await renderSettings();

    expect(sumAncestorPadding(getButton('Back'), 'paddingLeft')).toBe(INSETS.left);
    expect(sumAncestorPadding(getButton('Back'), 'paddingRight')).toBe(INSETS.right);
  });

  it('keeps a tall sheet below the status bar', async () => {
    await renderMemberEditor();

    await pressButton(/^Nationality/);

    expect(StyleSheet.flatten(getButton('Close').props.style).minHeight).toBeGreaterThan(
      INSETS.top,
    );
  });
});
