import { BUSINESS_NAME } from '../support/app/fixtures';
import {
  acknowledgeNotice,
  confirmWithPendingResponse,
  renderCamera,
  renderEditedMember,
  renderMemberEditor,
  renderReview,
  renderSettings,
} from '../support/app/flows';
import { pressButton, runAndFlush } from '../support/app/interactions';
import { countStackScreens, pressAndroidBack, swipeBack } from '../support/app/phone';
import { queryHeading } from '../support/app/queries';
import { renderSignedInApp } from '../support/app/render-app';
import { buildMember } from '../support/builders';
import { buildCardSides } from '../support/documents/side-readings';
import { createDeferredResponse } from '../support/fake-transport';

/** Resolves with the function that lets the server accept the update. */
async function goBackDuringSave() {
  const { server } = await renderEditedMember();
  const response = createDeferredResponse();
  server.setRoute('PATCH /members/:id', response.promise);
  await pressButton('Save');
  await pressAndroidBack();
  return () => runAndFlush(() => response.resolve(buildMember()));
}

describe.each([
  ["Android's back button", pressAndroidBack],
  ["iOS's back swipe", swipeBack],
])('%s', (_, goBack) => {
  it('returns to the previous screen', async () => {
    await renderMemberEditor();

    await goBack();

    expect(queryHeading('Member')).toBeOnTheScreen();
  });

  it('leaves an untouched enrolment without asking', async () => {
    await renderSignedInApp();
    await pressButton('Enrol');

    await goBack();

    expect(queryHeading(BUSINESS_NAME)).toBeOnTheScreen();
  });

  it.each([
    ['Discard', BUSINESS_NAME],
    ['Finish later', BUSINESS_NAME],
    ['Keep going', 'Privacy'],
  ])('asks before it leaves a draft, and follows "%s"', async (choice, expectedTitle) => {
    await renderSignedInApp();
    await acknowledgeNotice();

    await goBack();
    await pressButton(choice);

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
  });

  it.each([
    ['Discard', 'Member'],
    ['Keep editing', 'Edit'],
  ])('asks before it drops unsaved changes, and follows "%s"', async (choice, expectedTitle) => {
    await renderEditedMember();

    await goBack();
    await pressButton(choice);

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('asks again after a first refusal', async () => {
    await renderEditedMember();
    await goBack();
    await pressButton('Keep editing');

    await goBack();

    expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('on Android, the back button', () => {
  it('closes a sheet before its screen', async () => {
    await renderSettings();
    await pressButton(/^Language/);

    await pressAndroidBack();

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  it('closes a sheet before it leaves an enrolment step', async () => {
    await renderReview(buildCardSides(), { members: [buildMember()] });

    await pressAndroidBack();

    expect(queryHeading('Review')).toBeOnTheScreen();
  });

  it('returns to the previous enrolment step', async () => {
    await renderCamera();

    await pressAndroidBack();

    expect(queryHeading('Which document?')).toBeOnTheScreen();
  });

  it('leaves the steps alone while another screen covers them', async () => {
    const { notifications } = await renderCamera();
    await notifications.emitPress();

    await pressAndroidBack();

    expect(queryHeading('Front of the card')).toBeOnTheScreen();
  });

  it('exits the app after Confirm', async () => {
    await renderReview();
    await pressButton('Confirm member');

    const isConsumed = await pressAndroidBack();

    expect(isConsumed).toBe(false);
  });
});

it('leaves no enrolment screen to swipe back to after Confirm', async () => {
  await renderReview();

  await pressButton('Confirm member');

  expect(countStackScreens()).toBe(1);
});

describe('a prompt that is open when a pending write succeeds', () => {
  it('closes with the enrolment', async () => {
    const services = await renderReview();
    const acceptEnrolment = await confirmWithPendingResponse(services);
    await pressButton('Close');

    await acceptEnrolment();

    expect(queryHeading(BUSINESS_NAME)).toBeOnTheScreen();
  });

  it('closes with the editor', async () => {
    const acceptUpdate = await goBackDuringSave();

    await acceptUpdate();

    expect(queryHeading('Member')).toBeOnTheScreen();
  });
});

it('closes no other screen when a save succeeds after its editor was left', async () => {
  const acceptUpdate = await goBackDuringSave();
  await pressButton('Discard');

  await acceptUpdate();

  expect(queryHeading('Member')).toBeOnTheScreen();
});
