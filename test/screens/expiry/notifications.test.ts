import { BUSINESS_NAME, EXPIRING_MEMBER } from '../../support/app/fixtures';
import { openReview, renderReview, renderSettings } from '../../support/app/flows';
import { pickOption, pressButton } from '../../support/app/interactions';
import { countStackScreens, suspendAndResumeApp } from '../../support/app/phone';
import { queryButton, queryHeading } from '../../support/app/queries';
import { createSignedInServices, renderApp, restartApp } from '../../support/app/render-app';
import { buildBusiness } from '../../support/builders';

async function renderWithExpiringMember({ isGranted = true } = {}) {
  const services = await createSignedInServices({ members: [EXPIRING_MEMBER] });
  services.notifications.isGranted = isGranted;
  return renderApp(services);
}

describe('the schedule', () => {
  it('warns at 09:00 with a count and no name', async () => {
    const { notifications } = await renderWithExpiringMember();

    expect(notifications.schedule).toEqual([
      {
        id: 'expiry-2027-03-12',
        timestamp: Date.parse('2027-03-12T09:00:00+01:00'),
        title: 'Documents to renew',
        body: '1 document has expired.',
      },
    ]);
  });

  it('follows a change to the register', async () => {
    const { notifications, server } = await renderWithExpiringMember();
    server.members = [];

    await server.emitEvent('members_changed');

    expect(notifications.schedule).toEqual([]);
  });

  it('follows a change to warnDays', async () => {
    const { notifications, server } = await renderWithExpiringMember();
    server.business = buildBusiness({ warnDays: 7 });

    await server.emitEvent('business_changed');

    expect(notifications.schedule[0]).toMatchObject({
      id: 'expiry-2027-03-04',
      body: '1 document expires in 7 days.',
    });
  });

  it('follows a change of language', async () => {
    const { notifications } = await renderSettings({ members: [EXPIRING_MEMBER] });

    await pickOption(/^Language/, 'Italiano');

    expect(notifications.schedule[0].title).toBe('Documenti da rinnovare');
  });

  it('is empty without the permission', async () => {
    const { notifications } = await renderWithExpiringMember({ isGranted: false });

    expect(notifications.schedule).toEqual([]);
  });

  it('is filled once the permission is granted in the system settings', async () => {
    const { notifications } = await renderWithExpiringMember({ isGranted: false });
    notifications.isGranted = true;

    await suspendAndResumeApp();

    expect(notifications.schedule).toHaveLength(1);
  });
});

describe('the offer', () => {
  async function enrolFirstMember({ isGranted = false } = {}) {
    const services = await renderWithExpiringMember({ isGranted });
    await openReview(services);
    await pressButton('Confirm member');
    return services;
  }

  it('does not precede the first enrolment', async () => {
    await renderWithExpiringMember({ isGranted: false });

    expect(queryHeading(BUSINESS_NAME)).toBeOnTheScreen();
  });

  it('gives the reason before the system asks', async () => {
    const { notifications } = await enrolFirstMember();

    expect(queryHeading('Get expiry warnings?')).toBeOnTheScreen();
    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it('schedules the warnings when it is accepted', async () => {
    const { notifications } = await enrolFirstMember();

    await pressButton('Turn on notifications');

    expect(notifications.schedule).toHaveLength(3);
  });

  it('does not return after Not now', async () => {
    const services = await enrolFirstMember();
    await pressButton('Not now');

    await restartApp(services);

    expect(queryHeading(BUSINESS_NAME)).toBeOnTheScreen();
  });

  it('does not appear when an existing permission is later withdrawn', async () => {
    const { notifications } = await enrolFirstMember({ isGranted: true });
    notifications.isGranted = false;

    await suspendAndResumeApp();

    expect(queryHeading(BUSINESS_NAME)).toBeOnTheScreen();
  });
});

describe('the banner in Settings', () => {
  it('disappears once the permission is granted', async () => {
    await renderWithExpiringMember({ isGranted: false });
    await pressButton('Settings');

    await pressButton(/^Notifications are off/);

    expect(queryButton(/^Notifications are off/)).toBeNull();
  });

  it('opens the system settings when the system refuses', async () => {
    const { device, notifications } = await renderWithExpiringMember({ isGranted: false });
    notifications.requestPermission.mockResolvedValue(false);
    await pressButton('Settings');

    await pressButton(/^Notifications are off/);

    expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a tap', () => {
  it('opens Expiry', async () => {
    const { notifications } = await renderSettings();

    await notifications.emitPress();

    expect(queryHeading('Expiry')).toBeOnTheScreen();
  });

  it('opens Expiry above Register from a cold start', async () => {
    const services = await renderWithExpiringMember();
    services.notifications.hasInitialPress = true;

    await restartApp(services);

    expect(queryHeading('Expiry')).toBeOnTheScreen();
    expect(countStackScreens()).toBe(2);
  });

  it('opens Expiry from a cold start with an empty cache', async () => {
    const services = await createSignedInServices();
    services.notifications.hasInitialPress = true;

    await renderApp(services);

    expect(queryHeading('Expiry')).toBeOnTheScreen();
  });

  it('keeps an enrolment in progress', async () => {
    const { notifications } = await renderReview();

    await notifications.emitPress();
    await pressButton('Back');

    expect(queryHeading('Review')).toBeOnTheScreen();
  });
});
