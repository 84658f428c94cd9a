import { screen } from '@testing-library/react-native';
import { drawSignature } from '../../support/app/FakeSignaturePad';
import { BUSINESS_NAME, DAY_MS } from '../../support/app/fixtures';
import {
  acknowledgeNotice,
  captureSide,
  postponeDraft,
  renderCamera,
  renderReview,
  scanDocument,
} from '../../support/app/flows';
import { enterText, pressButton } from '../../support/app/interactions';
import { suspendAndResumeApp } from '../../support/app/phone';
import { queryHeading } from '../../support/app/queries';
import { renderSignedInApp, restartApp } from '../../support/app/render-app';

async function renderPostponedDraft() {
  const services = await renderSignedInApp();
  await acknowledgeNotice();
  await drawSignature();
  await pressButton('Continue');
  await scanDocument(services);
  await postponeDraft();
  return services;
}

it('shows its name, time and signature before it resumes', async () => {
  await renderPostponedDraft();

  await pressButton('Enrol');

  expect(screen.getByText('Bianchi Giulia')).toBeOnTheScreen();
  expect(screen.getByText('Started 01/03/2027, 10:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Signature')).toBeOnTheScreen();
});

it('is offered on Register after a restart', async () => {
  await restartApp(await renderCamera());

  await pressButton('Continue where you left off');
  await pressButton('Resume');

  expect(queryHeading('Front of the card')).toBeOnTheScreen();
});

it('keeps its corrections across a restart', async () => {
  const services = await renderReview();
  await enterText('Place of birth', 'Monza');

  await restartApp(services);
  await pressButton('Enrol');
  await pressButton('Resume');

  expect(screen.getByLabelText('Place of birth')).toHaveDisplayValue('Monza');
});

it('resumes at the second side after a restart', async () => {
  const services = await renderCamera();
  await captureSide();

  await restartApp(services);
  await pressButton('Enrol');
  await pressButton('Resume');

  expect(queryHeading('Back of the card')).toBeOnTheScreen();
});

it('passes neither tick nor signature to the enrolment that replaces it', async () => {
  await renderPostponedDraft();

  await pressButton('Enrol');
  await pressButton('Discard');

  expect(screen.getByRole('checkbox', { name: 'I acknowledge' })).not.toBeChecked();
  expect(screen.queryByLabelText('Signature')).toBeNull();
});

it('survives the dismissal of the resume prompt', async () => {
  await renderPostponedDraft();
  await pressButton('Enrol');

  await pressButton('Close');
  await pressButton('Enrol');

  expect(queryHeading('An enrolment is unfinished')).toBeOnTheScreen();
});

it('leaves storage when it is discarded in Review', async () => {
  const { stateStorage } = await renderReview();

  await pressButton('Discard');
  await pressButton('Discard');

  expect(stateStorage.dumpValues()).not.toContain('CA48213KD');
});

it.each([
  ['is offered a minute before', DAY_MS - 60_000, 'An enrolment is unfinished'],
  ['is not offered once', DAY_MS, 'Privacy'],
])('%s 24 hours have passed', async (_, elapsedMs, expectedTitle) => {
  await renderPostponedDraft();
  jest.setSystemTime(Date.now() + elapsedMs);

  await pressButton('Enrol');

  expect(queryHeading(expectedTitle)).toBeOnTheScreen();
});

it('closes the flow when it expires in the background', async () => {
  await renderReview();

  await suspendAndResumeApp(DAY_MS);

  expect(queryHeading(BUSINESS_NAME)).toBeOnTheScreen();
});
