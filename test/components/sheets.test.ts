import { fireEvent, screen } from '@testing-library/react-native';
import { ENTITLEMENTS } from '../support/app/fixtures';
import { renderMemberDetail, renderSettings } from '../support/app/flows';
import { pressButton, pressControl, runAndFlush } from '../support/app/interactions';
import { getSheetOverlay, queryButton, queryHeading } from '../support/app/queries';
import { createSignedInServices, renderApp } from '../support/app/render-app';
import { createDeferredResponse } from '../support/fake-transport';

interface Point {
  x: number;
  y: number;
}

const CENTER = { x: 200, y: 600 };
const BELOW_CENTER = { x: 200, y: 700 };

function buildMoveEvent(start: Point, end: Point) {
  const touch = {
    touchActive: true,
    previousPageX: start.x,
    previousPageY: start.y,
    currentPageX: end.x,
    currentPageY: end.y,
    currentTimeStamp: 1,
  };
  const touchHistory = {
    indexOfSingleActiveTouch: 0,
    mostRecentTimeStamp: 1,
    numberActiveTouches: 1,
    touchBank: [touch],
  };
  return { nativeEvent: { touches: [touch] }, touchHistory };
}

/**
 * Follows React Native's negotiation, which sends onResponderGrant before it asks the current
 * responder. A ScrollView that is scrolling refuses to yield, and onResponderReject follows.
 */
async function dragOnSheet(start: Point, end: Point, { isContentScrolling = false } = {}) {
  const handlers = getSheetOverlay().props;
  const event = buildMoveEvent(start, end);
  await runAndFlush(() => {
    handlers.onMoveShouldSetResponderCapture(event);
    if (handlers.onMoveShouldSetResponder(event)) {
      handlers.onResponderGrant(event);
      handlers[isContentScrolling ? 'onResponderReject' : 'onResponderRelease'](event);
    }
  });
}

describe('an open sheet', () => {
  beforeEach(async () => {
    await renderSettings();
    await pressButton(/^Language/);
  });

  it('hides the screen below from screen readers', () => {
    expect(queryHeading('Settings')).toBeNull();
  });

  it.each([
    ['a tap on the backdrop', () => pressButton('Close')],
    ['a swipe down', () => dragOnSheet(CENTER, BELOW_CENTER)],
    ["iOS's back swipe", () => dragOnSheet({ ...CENTER, x: 5 }, CENTER)],
    [
      "VoiceOver's escape gesture",
      () => runAndFlush(getSheetOverlay().props.onAccessibilityEscape),
    ],
  ])('closes without its screen on %s', async (_, dismissSheet) => {
    await dismissSheet();

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  it('ignores a horizontal swipe that does not start at the edge', async () => {
    await dragOnSheet({ ...CENTER, x: 100 }, CENTER);

    expect(queryHeading('Language')).toBeOnTheScreen();
  });

  it('stays open while its content scrolls back to the top', async () => {
    await dragOnSheet(CENTER, BELOW_CENTER, { isContentScrolling: true });

    expect(queryHeading('Language')).toBeOnTheScreen();
  });

  it('takes only the first of two choices', async () => {
    await fireEvent.press(screen.getByRole('radio', { name: 'Italiano' }));
    await pressControl('radio', 'English');

    expect(queryHeading('Impostazioni')).toBeOnTheScreen();
  });
});

describe('a sheet requested while another is open', () => {
  beforeEach(async () => {
    const services = await createSignedInServices();
    const entitlement = createDeferredResponse();
    services.server.setRoute('GET /entitlement', entitlement.promise);
    await renderApp(services);
    await pressButton('Settings');
    await pressButton('Sign out');
    await runAndFlush(() => entitlement.resolve(ENTITLEMENTS.otherDevice));
  });

  it('is not mounted', () => {
    expect(screen.queryByText('Use on this device', { includeHiddenElements: true })).toBeNull();
  });

  it('opens once the first has closed', async () => {
    await pressButton('Cancel');

    expect(queryButton('Use on this device')).toBeOnTheScreen();
  });
});

it('closes a prompt about a member whom another device deletes', async () => {
  const { server } = await renderMemberDetail();
  await pressButton('Delete member');
  server.members = [];

  await server.emitEvent('members_changed');

  expect(queryHeading('Member deleted')).toBeOnTheScreen();
});
