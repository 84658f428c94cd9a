import { screen } from '@testing-library/react-native';
import { BUSINESS_NAME, ENTITLEMENTS, OFFLINE_MESSAGE } from '../../support/app/fixtures';
import { pressButton } from '../../support/app/interactions';
import { suspendAndResumeApp } from '../../support/app/phone';
import { queryHeading, queryToast } from '../../support/app/queries';
import { renderSignedInApp, restartApp } from '../../support/app/render-app';

const CLAIM_TITLE = 'Use the plan on this device?';
const TRIAL_BANNER = '10 verifications, 30 days left';

function renderSecondDevice() {
  return renderSignedInApp({ entitlement: ENTITLEMENTS.otherDevice });
}

it('asks at launch when another device holds the plan', async () => {
  await renderSecondDevice();

  expect(queryHeading(CLAIM_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('The other device will be signed out of the plan.')).toBeOnTheScreen();
});

it.each([
  ['Use on this device', '0/150'],
  ['Not now', TRIAL_BANNER],
])('follows "%s" with the banner "%s"', async (choice, bannerText) => {
  await renderSecondDevice();

  await pressButton(choice);

  expect(screen.getByText(bannerText)).toBeOnTheScreen();
});

it('reports a claim that does not reach the server', async () => {
  const { server } = await renderSecondDevice();
  server.failAllRequests();

  await pressButton('Use on this device');

  expect(queryToast()).toHaveTextContent(OFFLINE_MESSAGE);
});

it('asks only once a launch', async () => {
  await renderSecondDevice();
  await pressButton('Not now');

  await suspendAndResumeApp();

  expect(queryHeading(CLAIM_TITLE)).toBeNull();
});

it('can be accepted later from Plan', async () => {
  await renderSecondDevice();
  await pressButton('Not now');
  await pressButton(/10 verifications/);
  const banner = screen.getByText('In use on another device');

  await pressButton('Use on this device');
  await pressButton('Use on this device');

  expect(banner).not.toBeOnTheScreen();
});

it('takes a plan that no device holds without asking', async () => {
  await renderSignedInApp({ entitlement: { ...ENTITLEMENTS.otherDevice, hasActiveDevice: false } });

  expect(screen.getByText('0/150')).toBeOnTheScreen();
});

it('drops to the trial without a prompt when another device claims the plan', async () => {
  const { server } = await renderSignedInApp({ entitlement: ENTITLEMENTS.active });
  server.entitlement = ENTITLEMENTS.otherDevice;

  await server.emitEvent('entitlement_changed');

  expect(screen.getByText(TRIAL_BANNER)).toBeOnTheScreen();
});

it('does not ask on the basis of a cached entitlement', async () => {
  const services = await renderSecondDevice();
  services.server.failAllRequests();

  await restartApp(services);

  expect(queryHeading(BUSINESS_NAME)).toBeOnTheScreen();
});
