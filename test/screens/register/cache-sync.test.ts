import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../support/app/fake-services';
import { DAY_MS, EXPIRED_MEMBER, MEMBERS, VALID_MEMBER } from '../../support/app/fixtures';
import {
  advanceTime,
  enterSearchQuery,
  pressButton,
  pullToRefresh,
} from '../../support/app/interactions';
import { setAppState, suspendAndResumeApp } from '../../support/app/phone';
import { getTopScrollView, listSurnames } from '../../support/app/queries';
import { renderSignedInApp, restartApp } from '../../support/app/render-app';
import { buildNetworkFailure, createDeferredResponse } from '../../support/fake-transport';

describe('the register is refreshed', () => {
  const TRIGGERS: Record<string, (services: FakeServices) => Promise<void>> = {
    'a pull': pullToRefresh,
    'a return to the foreground': () => suspendAndResumeApp(),
    'a live event': ({ server }) => server.emitEvent('members_changed'),
    'a reconnection': ({ network }) => network.emitConnection(true),
    'a restart': restartApp,
  };

  it.each(Object.entries(TRIGGERS))('by %s', async (_, triggerRefresh) => {
    const services = await renderSignedInApp({ members: [VALID_MEMBER] });
    services.server.members = [EXPIRED_MEMBER];

    await triggerRefresh(services);

    expect(listSurnames()).toEqual(['Rossi']);
  });
});

describe('the pull-to-refresh indicator', () => {
  it.each([
    ['spins while the request is pending', createDeferredResponse().promise, true],
    ['stops when the request fails', buildNetworkFailure(), false],
  ])('%s', async (_, response, isRefreshing) => {
    const { server } = await renderSignedInApp();
    server.setRoute('GET /members', response);

    await pullToRefresh();

    expect(getTopScrollView().props.refreshControl.props.refreshing).toBe(isRefreshing);
  });
});

describe('a start without a connection', () => {
  async function restartOffline() {
    const services = await renderSignedInApp({ members: MEMBERS });
    services.server.failAllRequests();
    await restartApp(services);
    return services;
  }

  it('says when the register was last loaded', async () => {
    await restartOffline();

    expect(screen.getByText('Showing the register as of 10:00.')).toBeOnTheScreen();
  });

  it('adds the date of the last load on a later day', async () => {
    await restartOffline();

    await suspendAndResumeApp(DAY_MS);

    expect(screen.getByText('Showing the register as of 01/03/2027, 10:00.')).toBeOnTheScreen();
  });

  it('searches the cached register', async () => {
    await restartOffline();

    await enterSearchQuery('ver');

    expect(listSurnames()).toEqual(['Verdi']);
  });

  it('shows Expiry from the cache', async () => {
    await restartOffline();

    await pressButton(/^Expiry/);

    expect(listSurnames()).toEqual(['Rossi']);
  });

  it('shows Member detail from the cache', async () => {
    await restartOffline();

    await pressButton(/Rossi/);

    expect(screen.getByText('RO12345AB')).toBeOnTheScreen();
  });

  it('removes the notice when the connection returns', async () => {
    const { network, server } = await restartOffline();
    const notice = screen.getByText('You’re offline');
    server.resetRoutes();

    await network.emitConnection(true);

    expect(notice).not.toBeOnTheScreen();
  });
});

it('shows the offline notice as soon as the connection is lost', async () => {
  const { network } = await renderSignedInApp();

  await network.emitConnection(false);

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

it('removes the offline notice 30 seconds after a single failed request', async () => {
  const { server } = await renderSignedInApp();
  server.setRoute('GET /members', buildNetworkFailure(), []);
  await pullToRefresh();
  const notice = screen.getByText('You’re offline');

  await advanceTime(30_000);

  expect(notice).not.toBeOnTheScreen();
});

it('does not retry in the background', async () => {
  const { network, server } = await renderSignedInApp();
  await network.emitConnection(false);
  await setAppState('background');
  const requestCount = server.requests.length;

  await advanceTime(60_000);

  expect(server.requests).toHaveLength(requestCount);
});

describe('the event socket', () => {
  it('closes in the background', async () => {
    const { server } = await renderSignedInApp();

    await setAppState('background');
    await advanceTime(60_000);

    expect(server.sockets).toMatchObject([{ isClosed: true }]);
  });

  it('reopens in the foreground', async () => {
    const { server } = await renderSignedInApp();

    await suspendAndResumeApp();

    expect(server.sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  it('reopens without a backoff when the network returns', async () => {
    const { network, server } = await renderSignedInApp();
    await network.emitConnection(false);

    await network.emitConnection(true);

    expect(server.sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  it('stays open under a system dialog', async () => {
    const { server } = await renderSignedInApp();

    await setAppState('inactive');

    expect(server.sockets).toMatchObject([{ isClosed: false }]);
  });
});
