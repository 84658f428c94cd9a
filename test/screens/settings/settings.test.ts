import { screen } from '@testing-library/react-native';
import {
  BUSINESS_NAME,
  ENTITLEMENTS,
  EXPIRING_MEMBER,
  MEMBERS,
  OFFLINE_MESSAGE,
} from '../../support/app/fixtures';
import { renderSettings } from '../../support/app/flows';
import { enterText, pickOption, pressButton, pressControl } from '../../support/app/interactions';
import {
  getButton,
  getFieldMessage,
  queryButton,
  queryHeading,
  queryToast,
} from '../../support/app/queries';
import { createSignedInServices, renderApp, restartApp } from '../../support/app/render-app';
import { buildBusiness, buildEntitlement } from '../../support/builders';

describe('the language', () => {
  it.each([
    [['de', 'it', 'en'], 'Impostazioni'],
    [['de'], 'Settings'],
  ])('follows the system languages %j', async (languageCodes, buttonName) => {
    const services = await createSignedInServices();
    services.device.getLanguageCodes.mockReturnValue(languageCodes);

    await renderApp(services);

    expect(queryButton(buttonName)).toBeOnTheScreen();
  });

  it('changes without leaving Settings', async () => {
    await renderSettings();

    await pickOption(/^Language/, 'Italiano');

    expect(queryHeading('Impostazioni')).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const services = await renderSettings();
    await pickOption(/^Language/, 'Italiano');

    await restartApp(services);

    expect(queryButton('Impostazioni')).toBeOnTheScreen();
  });
});

describe('the warning days', () => {
  async function saveWarnDays(text: string) {
    await pressButton(/^Expiry warning/);
    await enterText('Days, from 7 to 90', text);
    await pressButton('Save');
  }

  it('are saved from a preset', async () => {
    await renderSettings();

    await pickOption(/^Expiry warning/, '60');
    await pressButton('Save');

    expect(getButton(/^Expiry warning/)).toHaveTextContent(/60 days/);
  });

  it('change the statuses in Register', async () => {
    await renderSettings({ members: [EXPIRING_MEMBER] });

    await saveWarnDays('9');
    await pressButton('Back');

    expect(screen.getByText('Valid')).toBeOnTheScreen();
  });

  it.each(['6', '91'])('cannot be %s', async text => {
    await renderSettings();

    await saveWarnDays(text);

    expect(getFieldMessage('Days, from 7 to 90')).toBe('Enter a number from 7 to 90');
  });

  it('stay in the sheet when the server is unreachable', async () => {
    const { server } = await renderSettings();
    server.failAllRequests();

    await saveWarnDays('45');

    expect(queryToast()).toHaveTextContent(OFFLINE_MESSAGE);
    expect(screen.getByDisplayValue('45')).toBeOnTheScreen();
  });
});

it('saves the name and the type of the business', async () => {
  const { server } = await renderSettings();
  await pressButton(BUSINESS_NAME);

  await enterText('Business name', 'Circolo Aurora');
  await pressControl('radio', 'Sports club');
  await pressButton('Save');

  expect(server.business).toEqual(buildBusiness({ name: 'Circolo Aurora', type: 'sports_club' }));
  expect(queryButton('Circolo Aurora')).toBeOnTheScreen();
});

describe('the notice editor', () => {
  const NEW_TEXT = 'A new privacy notice, which is longer than fifty characters.';

  async function renderNoticeEditor() {
    const services = await renderSettings({ business: buildBusiness({ privacyNoticeVersion: 2 }) });
    await pressButton(/^Privacy notice/);
    return services;
  }

  it('saves a changed text', async () => {
    const { server } = await renderNoticeEditor();

    await enterText('Privacy notice', NEW_TEXT);
    await pressButton('Save');

    expect(server.business?.privacyNoticeText).toBe(NEW_TEXT);
  });

  it('does not send an unchanged text', async () => {
    const { server } = await renderNoticeEditor();

    await pressButton('Save');

    expect(server.listRequests('PUT /business')).toEqual([]);
  });

  it('asks before a changed text is discarded', async () => {
    await renderNoticeEditor();
    await enterText('Privacy notice', NEW_TEXT);

    await pressButton('Back');

    expect(queryHeading('Discard your changes?')).toBeOnTheScreen();
  });

  it('opens an earlier version', async () => {
    const { server } = await renderNoticeEditor();
    server.setRoute('GET /privacy-notices/1', { version: 1, text: 'First text.' });

    await pickOption('Earlier versions', 'Version 1');

    expect(screen.getByText('First text.')).toBeOnTheScreen();
  });
});

describe('Export CSV', () => {
  it.each([
    ['in the trial', buildEntitlement()],
    ['with an expired plan', ENTITLEMENTS.expired],
  ])('is disabled with the reason %s', async (_, entitlement) => {
    await renderSettings({ entitlement });

    expect(getButton(/^Export CSV.*Needs an active plan/)).toBeDisabled();
  });

  it('hands a header and one row for each member to the share sheet', async () => {
    const { sharing } = await renderSettings({
      entitlement: ENTITLEMENTS.active,
      members: MEMBERS,
    });

    await pressButton('Export CSV');

    expect(sharing.shareCsvFile).toHaveBeenCalledWith(
      'members-2027-03-01.csv',
      expect.stringMatching(/^\uFEFFSurname;.*\r\nNeri;.*\r\nRossi;.*\r\nVerdi;.*\s*$/),
    );
  });

  it('reports a failure of the share sheet', async () => {
    const { sharing } = await renderSettings({ entitlement: ENTITLEMENTS.grace });
    sharing.shareCsvFile.mockRejectedValue(new Error('shareCsvFile failed.'));

    await pressButton('Export CSV');

    expect(queryToast()).toHaveTextContent('The file could not be shared. Try again.');
  });
});
