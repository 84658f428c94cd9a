import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../support/app/fake-services';
import {
  BUSINESS_NAME,
  DAY_MS,
  ENTITLEMENTS,
  EXPIRED_MEMBER,
  EXPIRING_MEMBER,
  MEMBERS,
  VALID_MEMBER,
} from '../../support/app/fixtures';
import { advanceTime, enterSearchQuery, pressButton } from '../../support/app/interactions';
import { suspendAndResumeApp } from '../../support/app/phone';
import { listSurnames, queryButton, queryHeading } from '../../support/app/queries';
import { renderApp, renderSignedInApp } from '../../support/app/render-app';
import { buildEntitlement } from '../../support/builders';

describe('the list', () => {
  it('invites the first enrolment when it is empty', async () => {
    await renderSignedInApp();

    expect(queryHeading('No members yet, enrol the first one')).toBeOnTheScreen();
  });

  it('is sorted by surname', async () => {
    await renderSignedInApp({ members: MEMBERS });

    expect(listSurnames()).toEqual(['Neri', 'Rossi', 'Verdi']);
  });

  it.each([
    ['Valid', VALID_MEMBER],
    ['Expiring', EXPIRING_MEMBER],
    ['Expired', EXPIRED_MEMBER],
  ])('shows the status %s', async (status, member) => {
    await renderSignedInApp({ members: [member] });

    expect(screen.getByText(status)).toBeOnTheScreen();
  });

  it('changes a status at midnight', async () => {
    jest.setSystemTime(new Date('2027-03-11T23:59:00+01:00'));
    await renderSignedInApp({ members: [EXPIRING_MEMBER] });
    const statusChip = screen.getByText('Expiring');

    await advanceTime(60_000);

    expect(statusChip).toHaveTextContent('Expired');
  });

  it('changes a status when the app returns on a later day', async () => {
    await renderSignedInApp({ members: [EXPIRING_MEMBER] });

    await suspendAndResumeApp(11 * DAY_MS);

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });
});

describe('the search', () => {
  it.each([
    ['the start of a surname', 'ros'],
    ['a document number with spaces', 'ro 12345 ab'],
  ])('finds a member by %s', async (_, query) => {
    await renderSignedInApp({ members: MEMBERS });

    await enterSearchQuery(query);

    expect(listSurnames()).toEqual(['Rossi']);
  });

  it.each([
    ['r', 'Keep typing'],
    ['zz', 'No member found'],
  ])('answers "%s" with "%s"', async (query, title) => {
    await renderSignedInApp({ members: MEMBERS });

    await enterSearchQuery(query);

    expect(queryHeading(title)).toBeOnTheScreen();
  });

  it('does not remount its field, which would close the keyboard', async () => {
    await renderSignedInApp({ members: MEMBERS });
    const searchField = screen.getByRole('searchbox');

    await enterSearchQuery('r');

    expect(searchField).toBeOnTheScreen();
  });

  it('lists every member again when it is cleared', async () => {
    await renderSignedInApp({ members: MEMBERS });
    await enterSearchQuery('ros');

    await pressButton('Clear the search');

    expect(listSurnames()).toHaveLength(3);
  });
});

describe('the banners', () => {
  it.each([
    ['1 verification, 1 day left', buildEntitlement({ verificationsLeft: 1, trialDaysLeft: 1 })],
    ['Free verifications used up', ENTITLEMENTS.verificationsSpent],
    ['The free trial has ended', ENTITLEMENTS.trialDaysElapsed],
    ['42/150', { ...ENTITLEMENTS.active, memberCount: 42 }],
    ['Payment problem', ENTITLEMENTS.grace],
  ])('show "%s"', async (text, entitlement) => {
    await renderSignedInApp({ entitlement });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('lead from the trial to Plan', async () => {
    await renderSignedInApp();

    await pressButton(/10 verifications/);

    expect(queryHeading('Plan')).toBeOnTheScreen();
  });
});

it('counts expired and expiring documents on the Expiry button', async () => {
  await renderSignedInApp({ members: MEMBERS });

  expect(queryButton('Expiry, 2 documents to renew')).toBeOnTheScreen();
});

describe('the sign-in code reminder', () => {
  async function openReminder() {
    const services = await renderApp(createFakeServices());
    await pressButton('Sign in');
    await pressButton('Save your sign-in code');
    return services;
  }

  it('hands the code to the share sheet', async () => {
    const { sharing } = await openReminder();

    await pressButton('Save or share');

    expect(sharing.shareText).toHaveBeenCalledWith(
      'Iscrivo sign-in code: ABCD 2345 EFGH 6789 JKMN 2345',
    );
  });

  it('stays when its sheet is only closed', async () => {
    await openReminder();

    await pressButton('Close');

    expect(queryButton('Save your sign-in code')).toBeOnTheScreen();
  });

  it('disappears once the operator confirms that the code is saved', async () => {
    await openReminder();

    await pressButton('I have saved it');

    expect(queryHeading(BUSINESS_NAME)).toBeOnTheScreen();
    expect(queryButton('Save your sign-in code')).toBeNull();
  });
});
