import { screen } from '@testing-library/react-native';
import type { ServerData } from '../../support/app/fake-server';
import {
  buildOtherMember,
  EXPIRED_MEMBER,
  EXPIRING_MEMBER,
  MEMBERS,
  VALID_MEMBER,
} from '../../support/app/fixtures';
import { scanDocument } from '../../support/app/flows';
import { pressButton, pressControl } from '../../support/app/interactions';
import { getButton, listSurnames, queryHeading } from '../../support/app/queries';
import { renderSignedInApp } from '../../support/app/render-app';
import { buildBusiness } from '../../support/builders';

async function renderExpiry(serverData: ServerData) {
  await renderSignedInApp(serverData);
  await pressButton(/^Expiry/);
}

it('opens on the expired documents', async () => {
  await renderExpiry({ members: MEMBERS });

  expect(screen.getByRole('tab', { name: /^Expired/ })).toBeSelected();
  expect(listSurnames()).toEqual(['Rossi']);
});

it('opens on the expiring documents when none has expired', async () => {
  await renderExpiry({ members: [EXPIRING_MEMBER] });

  expect(screen.getByRole('tab', { name: /^Expiring/ })).toBeSelected();
});

it('lists the document that expires soonest first', async () => {
  await renderExpiry({ members: [...MEMBERS, buildOtherMember('Zanetti', '2027-03-02')] });

  await pressControl('tab', /^Expiring/);

  expect(listSurnames()).toEqual(['Zanetti', 'Neri']);
});

it('shows the expiry date in a row', async () => {
  await renderExpiry({ members: MEMBERS });

  expect(getButton(/^20 Feb/)).toHaveTextContent(/Rossi Anna.*expired 9 days ago/);
});

it('names warnDays in the second tab', async () => {
  await renderExpiry({ business: buildBusiness({ warnDays: 45 }) });

  expect(screen.getByRole('tab', { name: /^Expiring within 45 days/ })).toBeOnTheScreen();
});

it.each([
  [/^Expired/, 'No expired documents'],
  [/^Expiring/, 'Nothing expires soon'],
])('gives the tab %s its own empty state', async (tabName, title) => {
  await renderExpiry({ members: [VALID_MEMBER] });

  await pressControl('tab', tabName);

  expect(queryHeading(title)).toBeOnTheScreen();
});

it('opens Member detail from a row', async () => {
  await renderExpiry({ members: MEMBERS });

  await pressButton(/^20 Feb/);

  expect(queryHeading('Rossi Anna')).toBeOnTheScreen();
});

it('starts a renewal from a row', async () => {
  await renderExpiry({ members: MEMBERS });

  await pressButton('Renew, Rossi Anna');

  expect(screen.getByText('New document for Rossi Anna')).toBeOnTheScreen();
});

it('removes a member from the Expired tab after a renewal', async () => {
  const member = { ...EXPIRED_MEMBER, surname: 'Bianchi', givenNames: 'Giulia' };
  const services = await renderSignedInApp({ members: [member] });
  await pressButton(/^Expiry/);
  await pressButton(/^Renew/);
  await scanDocument(services);

  await pressButton('Confirm member');

  expect(queryHeading('No expired documents')).toBeOnTheScreen();
});
