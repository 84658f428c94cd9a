import { fireEvent } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SIGN_IN_CODE } from '../support/app/fake-server';
import { createFakeServices } from '../support/app/fake-services';
import {
  renderCamera,
  renderEditedMember,
  renderPlan,
  renderReview,
  renderSettings,
  submitSignInCode,
} from '../support/app/flows';
import { doubleTapButton, pressButton, pressReturnKey } from '../support/app/interactions';
import { countStackScreens } from '../support/app/phone';
import { getButton, listHostElements, queryHeading } from '../support/app/queries';
import { renderApp, renderSignedInApp } from '../support/app/render-app';
import { buildMember } from '../support/builders';
import { createDeferredResponse } from '../support/fake-transport';

function listDoubleTapGuards() {
  return listHostElements('View').filter(
    ({ props }) => props.collapsable === false && props.style === StyleSheet.absoluteFill,
  );
}

describe('a double tap', () => {
  it.each(['Enrol', 'Settings', /Bianchi/])('on %s opens one screen', async buttonName => {
    await renderSignedInApp({ members: [buildMember()] });

    await doubleTapButton(buttonName);

    expect(countStackScreens()).toBe(2);
  });

  it('on a row opens one sheet', async () => {
    await renderSettings();

    await doubleTapButton('Sign out');
    await pressButton('Cancel');

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  it('on the shutter takes one photo', async () => {
    const { camera } = await renderCamera();
    camera.capturePhoto.mockReturnValue(new Promise(() => {}));

    await doubleTapButton('Take the photo');

    expect(camera.capturePhoto).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['Sign in', 'POST /auth/sign-in', () => renderApp(createFakeServices())],
    ['Confirm member', 'POST /members', () => renderReview()],
    ['Save', 'PATCH /members/:id', renderEditedMember],
    ['Subscribe', 'POST /entitlement/purchase', () => renderPlan()],
  ])('on %s sends one %s', async (buttonName, route, renderScreen) => {
    const { server } = await renderScreen();
    server.setRoute(route, createDeferredResponse().promise);

    await doubleTapButton(buttonName);

    expect(server.listRequests(route)).toHaveLength(1);
  });

  it('on a button and then on Return sends one sign-in code', async () => {
    const { server } = await renderApp(createFakeServices());
    server.setRoute('POST /auth/sign-in', createDeferredResponse().promise);
    await submitSignInCode(SIGN_IN_CODE);

    await pressReturnKey('Sign-in code');

    expect(server.listRequests('POST /auth/sign-in')).toHaveLength(1);
  });

  it.each([
    ['Back', 'step'],
    ['Close', 'sheet'],
    ['Take the photo', 'result'],
  ])('on %s cannot reach the %s that appears under it', async buttonName => {
    await renderCamera();

    await fireEvent.press(getButton(buttonName));

    expect(listDoubleTapGuards()).toHaveLength(1);
  });
});
