import { createFakeServices } from '../support/app/fake-services';
import { VALID_MEMBER } from '../support/app/fixtures';
import { pressButton } from '../support/app/interactions';
import { listSurnames, queryHeading, queryLoadingState } from '../support/app/queries';
import { createSignedInServices, renderApp, renderSignedInApp } from '../support/app/render-app';
import { buildMember } from '../support/builders';
import { buildNetworkFailure, createDeferredResponse } from '../support/fake-transport';

describe('a launch', () => {
  it('hides the splash screen', async () => {
    const { device } = await renderApp(createFakeServices());

    expect(device.hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  it('removes the files of earlier exports', async () => {
    const { sharing } = await renderSignedInApp();

    expect(sharing.removeSharedFiles).toHaveBeenCalledTimes(1);
  });
});

describe.each(['GET /business', 'GET /members'])('the first %s', route => {
  it('shows a loading state while it is pending', async () => {
    const services = await createSignedInServices();
    services.server.setRoute(route, createDeferredResponse().promise);

    await renderApp(services);

    expect(queryLoadingState()).toBeOnTheScreen();
  });

  it('can be retried after a failure', async () => {
    const services = await createSignedInServices({ members: [VALID_MEMBER] });
    services.server.setRoute(route, buildNetworkFailure());
    await renderApp(services);
    services.server.resetRoutes();

    await pressButton('Retry');

    expect(listSurnames()).toEqual(['Verdi']);
  });
});

describe('a rendering error', () => {
  // A member without a current document makes a selector throw.
  async function renderCrashedApp() {
    const services = await renderSignedInApp({ members: [buildMember({ documents: [] })] });
    jest.mocked(console.error).mockClear();
    return services;
  }

  it('shows the crash screen', async () => {
    await renderCrashedApp();

    expect(queryHeading('Something went wrong')).toBeOnTheScreen();
  });

  it('is resolved by Reload, which refetches the register', async () => {
    const { server } = await renderCrashedApp();
    server.members = [VALID_MEMBER];

    await pressButton('Reload');

    expect(listSurnames()).toEqual(['Verdi']);
  });
});
