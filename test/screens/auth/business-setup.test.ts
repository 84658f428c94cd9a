import { screen } from '@testing-library/react-native';
import { OFFLINE_MESSAGE } from '../../support/app/fixtures';
import { enterText, pressButton, pressControl } from '../../support/app/interactions';
import { getFieldMessage, queryToast } from '../../support/app/queries';
import { renderSignedInApp } from '../../support/app/render-app';
import { buildBusiness } from '../../support/builders';

const NOTICE_TEXT = buildBusiness().privacyNoticeText;

function renderSetup() {
  return renderSignedInApp({ business: null });
}

async function fillForm(noticeText = NOTICE_TEXT) {
  await enterText('Business name', 'Scuola Danza');
  await pressControl('radio', 'Dance school');
  await enterText('Privacy notice', noticeText);
}

it('saves the name, the type and the notice', async () => {
  const { server } = await renderSetup();
  await fillForm();

  await pressButton('Save and start');

  expect(server.listBodies('PUT /business')).toEqual([
    { name: 'Scuola Danza', type: 'dance_school', privacyNoticeText: NOTICE_TEXT },
  ]);
});

it('opens Register with the trial after saving', async () => {
  await renderSetup();
  await fillForm();

  await pressButton('Save and start');

  expect(screen.getByText('10 verifications, 30 days left')).toBeOnTheScreen();
});

it('requires the name and the type', async () => {
  await renderSetup();

  await pressButton('Save and start');

  expect(screen.getAllByText('Required')).toHaveLength(2);
});

it.each([
  [49, 'Write at least 50 characters'],
  [10_001, 'At most 10,000 characters'],
])('refuses a notice of %i characters', async (length, message) => {
  const { server } = await renderSetup();
  await fillForm('a'.repeat(length));

  await pressButton('Save and start');

  expect(getFieldMessage('Privacy notice')).toBe(message);
  expect(server.business).toBeNull();
});

it('keeps the form when the server is unreachable', async () => {
  const { server } = await renderSetup();
  await fillForm();
  server.failAllRequests();

  await pressButton('Save and start');

  expect(queryToast()).toHaveTextContent(OFFLINE_MESSAGE);
  expect(screen.getByLabelText('Privacy notice')).toHaveDisplayValue(NOTICE_TEXT);
});

describe('the template', () => {
  it('names the business', async () => {
    await renderSetup();
    await fillForm('');

    await pressButton('Start from a template');

    expect(screen.getByLabelText('Privacy notice')).toHaveDisplayValue(
      /controller is Scuola Danza/,
    );
  });

  it('cannot be saved with unfilled placeholders', async () => {
    const { server } = await renderSetup();
    await fillForm('');
    await pressButton('Start from a template');

    await pressButton('Save and start');

    expect(getFieldMessage('Privacy notice')).toMatch(/\[ADDRESS\].*\[EMAIL\]/);
    expect(server.business).toBeNull();
  });

  it.each([
    ['Use the template', /^Who holds your data/],
    ['Cancel', NOTICE_TEXT],
  ])('asks before it replaces typed text, and follows "%s"', async (choice, expectedText) => {
    await renderSetup();
    await fillForm();

    await pressButton('Start from a template');
    await pressButton(choice);

    expect(screen.getByLabelText('Privacy notice')).toHaveDisplayValue(expectedText);
  });
});
