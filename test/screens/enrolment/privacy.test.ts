import { fireEvent, screen } from '@testing-library/react-native';
import type { EnrolmentRequest } from '../../../src/types/api';
import type { FakeServices } from '../../support/app/fake-services';
import { drawSignature, getSignaturePad, SIGNATURE_PNG } from '../../support/app/FakeSignaturePad';
import { acknowledgeNotice, openDocumentType, scanDocument } from '../../support/app/flows';
import { pressButton, pressControl } from '../../support/app/interactions';
import { getButton, getTopScrollView } from '../../support/app/queries';
import { renderSignedInApp } from '../../support/app/render-app';
import { buildBusiness } from '../../support/builders';

async function finishEnrolment(services: FakeServices) {
  await pressButton('Continue');
  await scanDocument(services);
  await pressButton('Confirm member');
  return services.server.listBodies('POST /members')[0] as EnrolmentRequest;
}

async function publishSecondVersion({ server }: FakeServices) {
  server.business = buildBusiness({ privacyNoticeText: 'Second text.', privacyNoticeVersion: 2 });
  await server.emitEvent('business_changed');
}

it('shows the notice of the business', async () => {
  await renderSignedInApp();

  await pressButton('Enrol');

  expect(screen.getByText(buildBusiness().privacyNoticeText)).toBeOnTheScreen();
});

it('disables Continue until the box is ticked', async () => {
  await renderSignedInApp();

  await pressButton('Enrol');

  expect(getButton('Continue')).toBeDisabled();
});

it('disables Continue again when the tick is removed', async () => {
  await renderSignedInApp();
  await acknowledgeNotice();

  await pressControl('checkbox', 'I acknowledge');

  expect(getButton('Continue')).toBeDisabled();
});

it('records the acknowledgement without a signature', async () => {
  const services = await renderSignedInApp();
  await pressButton('Enrol');
  const acknowledgedAt = new Date().toISOString();
  await pressControl('checkbox', 'I acknowledge');

  const { consent } = await finishEnrolment(services);

  expect(consent).toEqual({ noticeVersion: 1, acknowledgedAt, signaturePng: null });
});

it('records the signature', async () => {
  const services = await renderSignedInApp();
  await acknowledgeNotice();
  await drawSignature();

  const { consent } = await finishEnrolment(services);

  expect(consent.signaturePng).toBe(SIGNATURE_PNG);
});

it('records no signature after Clear', async () => {
  const services = await renderSignedInApp();
  await acknowledgeNotice();
  await drawSignature();

  await pressButton('Clear');
  const { consent } = await finishEnrolment(services);

  expect(consent.signaturePng).toBeNull();
});

it('replaces the pad with an empty one on Clear', async () => {
  await renderSignedInApp();
  await pressButton('Enrol');
  const signedPad = getSignaturePad();

  await pressButton('Clear');

  expect(signedPad).not.toBeOnTheScreen();
  expect(getSignaturePad()).toBeOnTheScreen();
});

it('does not scroll during a stroke', async () => {
  await renderSignedInApp();
  await pressButton('Enrol');

  await fireEvent(getSignaturePad(), 'touchStart');

  expect(getTopScrollView()).toHaveProp('scrollEnabled', false);
});

it('scrolls again after a stroke', async () => {
  await renderSignedInApp();
  await pressButton('Enrol');

  await drawSignature();

  expect(getTopScrollView()).toHaveProp('scrollEnabled', true);
});

it('shows the tick and the signature on return from the next step', async () => {
  await renderSignedInApp();
  await acknowledgeNotice();
  await drawSignature();
  await pressButton('Continue');

  await pressButton('Back');

  expect(screen.getByRole('checkbox', { name: 'I acknowledge' })).toBeChecked();
  expect(screen.getByLabelText('Signature').props.source.uri).toContain(SIGNATURE_PNG);
});

it('keeps the text when another device edits the notice', async () => {
  const services = await renderSignedInApp();
  await pressButton('Enrol');

  await publishSecondVersion(services);

  expect(screen.getByText(buildBusiness().privacyNoticeText)).toBeOnTheScreen();
});

it('records the version that was displayed', async () => {
  const services = await renderSignedInApp();
  await pressButton('Enrol');
  await publishSecondVersion(services);
  await pressControl('checkbox', 'I acknowledge');

  const { consent } = await finishEnrolment(services);

  expect(consent.noticeVersion).toBe(1);
});

it('needs a new tick when the step reopens with a newer version', async () => {
  const services = await renderSignedInApp();
  await openDocumentType();
  await publishSecondVersion(services);

  await pressButton('Back');

  expect(screen.getByRole('checkbox', { name: 'I acknowledge' })).not.toBeChecked();
});
