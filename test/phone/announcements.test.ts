import { EXPIRED_CARD, MEMBERS, OFFLINE_MESSAGE } from '../support/app/fixtures';
import {
  renderCamera,
  renderEditedMember,
  renderReview,
  renderSettings,
} from '../support/app/flows';
import { enterSearchQuery, enterText, pressButton } from '../support/app/interactions';
import { listAnnouncements } from '../support/app/phone';
import { renderSignedInApp } from '../support/app/render-app';
import { buildTaxCode, DEFAULT_FIELDS } from '../support/documents/fields';
import { buildPassportSide } from '../support/documents/side-readings';
import { BLANK_SIDE, buildCardSides } from '../support/documents/side-readings';

it('announces each enrolment step', async () => {
  await renderCamera();

  expect(listAnnouncements()).toEqual([
    'Privacy. Step 1 of 5',
    'Document type. Step 2 of 5',
    'Front of the card. Step 3 of 5',
  ]);
});

it.each([
  [/^Front read. Bianchi Giulia/, buildCardSides()],
  [/^No document found. Lay it flat/, [BLANK_SIDE]],
])('announces the capture result %s', async (expectedText, sides) => {
  await renderCamera(sides);

  await pressButton('Take the photo');

  expect(listAnnouncements().at(-1)).toMatch(expectedText);
});

it('announces the result of the checks on entering Review', async () => {
  await renderReview(EXPIRED_CARD);

  expect(listAnnouncements().at(-1)).toBe('1 flag to review');
});

it('announces a result that an edit changes', async () => {
  await renderReview([buildPassportSide()]);

  await enterText('Tax code', buildTaxCode(DEFAULT_FIELDS));

  expect(listAnnouncements().at(-1)).toBe('All checks passed');
});

it('announces a confirmed enrolment', async () => {
  await renderReview();

  await pressButton('Confirm member');

  expect(listAnnouncements().at(-1)).toBe('Bianchi Giulia is now a member');
});

it('announces a failed write', async () => {
  const { server } = await renderEditedMember();
  server.failAllRequests();

  await pressButton('Save');

  expect(listAnnouncements()).toContain(OFFLINE_MESSAGE);
});

it('announces a validation error with the label of its field', async () => {
  await renderSignedInApp({ business: null });

  await pressButton('Save and start');

  expect(listAnnouncements()).toContain('Business name: Required');
});

it('announces the number of search results', async () => {
  await renderSignedInApp({ members: MEMBERS });

  await enterSearchQuery('ros');

  expect(listAnnouncements()).toEqual(['1 member found']);
});

it('announces the title of a sheet', async () => {
  await renderSettings();

  await pressButton('Sign out');

  expect(listAnnouncements()).toEqual(['Sign out of this phone?']);
});
