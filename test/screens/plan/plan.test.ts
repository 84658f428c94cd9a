import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../support/app/fake-services';
import { ENTITLEMENTS } from '../../support/app/fixtures';
import { renderPlan, renderSettings } from '../../support/app/flows';
import { pressButton, pressControl } from '../../support/app/interactions';
import { suspendAndResumeApp } from '../../support/app/phone';
import {
  getButton,
  queryButton,
  queryHeading,
  queryLoadingState,
  queryToast,
} from '../../support/app/queries';
import {
  createSignedInServices,
  renderApp,
  renderSignedInApp,
  restartApp,
} from '../../support/app/render-app';
import { buildEntitlement } from '../../support/builders';
import { buildErrorResponse, buildNetworkFailure } from '../../support/fake-transport';

const PURCHASE_ROUTE = 'POST /entitlement/purchase';
const PURCHASE = { productId: 'starter_monthly', receipt: 'receipt-1' } as const;
const STORE_ERROR = new Error('The store is unreachable.');

describe('the states', () => {
  it.each([
    ['10 verifications, 30 days left', buildEntitlement(), true],
    ['Plan expired', ENTITLEMENTS.expired, true],
    ['05/02/2099', ENTITLEMENTS.active, false],
    ['Payment problem', ENTITLEMENTS.grace, false],
  ])('show "%s"', async (text, entitlement, canSubscribe) => {
    await renderPlan({ entitlement });

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(queryButton('Subscribe') !== null).toBe(canSubscribe);
  });

  it('take the prices from the store', async () => {
    await renderPlan();

    expect(screen.getByRole('radio', { name: /^Monthly/ })).toHaveTextContent(/€10\.00/);
    expect(screen.getByRole('radio', { name: /^Yearly/ })).toHaveTextContent(/Save 25%.*€90\.00/);
  });

  it('disable Subscribe while the products load', async () => {
    const { billing } = await renderSettings();
    billing.getProducts.mockReturnValue(new Promise(() => {}));

    await pressButton(/^Plan/);

    expect(queryLoadingState()).toBeOnTheScreen();
    expect(getButton('Subscribe')).toBeDisabled();
  });

  it('say when the store is unreachable', async () => {
    const { billing } = await renderSettings();
    billing.getProducts.mockRejectedValue(STORE_ERROR);

    await pressButton(/^Plan/);

    expect(screen.getByText('The store is not reachable')).toBeOnTheScreen();
  });

  it('load the products on Retry', async () => {
    const { billing } = await renderSettings();
    billing.getProducts.mockRejectedValueOnce(STORE_ERROR);
    await pressButton(/^Plan/);

    await pressButton('Retry');

    expect(getButton('Subscribe')).toBeEnabled();
  });

  it('say when the entitlement did not load', async () => {
    const services = await createSignedInServices();
    services.server.setRoute('GET /entitlement', buildNetworkFailure());
    await renderApp(services);
    await pressButton('Settings');

    await pressButton(/^Plan/);

    expect(queryHeading('The plan did not load')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('sends the receipt of the selected product', async () => {
    const { server } = await renderPlan();

    await pressControl('radio', /^Monthly/);
    await pressButton('Subscribe');

    expect(server.listBodies(PURCHASE_ROUTE)).toEqual([PURCHASE]);
  });

  it('activates the plan', async () => {
    await renderPlan();

    await pressButton('Subscribe');

    expect(queryToast()).toHaveTextContent('The Starter plan is active');
    expect(screen.getByText('0/150')).toBeOnTheScreen();
  });

  it('moves the plan to this device without a prompt', async () => {
    const { server } = await renderPlan();
    server.setRoute(PURCHASE_ROUTE, ENTITLEMENTS.otherDevice);

    await pressButton('Subscribe');

    expect(screen.getByText('0/150')).toBeOnTheScreen();
  });

  it('reports nothing when it is cancelled', async () => {
    const { billing } = await renderPlan();
    billing.purchase.mockResolvedValue(null);

    await pressButton('Subscribe');

    expect(queryToast()).toBeNull();
    expect(getButton('Subscribe')).toBeEnabled();
  });

  it('reports a failure of the store', async () => {
    const { billing } = await renderPlan();
    billing.purchase.mockRejectedValue(STORE_ERROR);

    await pressButton('Subscribe');

    expect(queryToast()).toHaveTextContent(/^The store did not complete the purchase/);
  });

  it.each([
    [/^Your purchase is safe/, buildNetworkFailure()],
    [/^The purchase could not be verified/, buildErrorResponse(400, 'invalid_receipt')],
    [/already belongs to another business/, buildErrorResponse(409, 'receipt_in_use')],
  ])('that the server does not record shows %s', async (message, response) => {
    const { server } = await renderPlan();
    server.setRoute(PURCHASE_ROUTE, response);

    await pressButton('Subscribe');

    expect(queryToast()).toHaveTextContent(message);
  });
});

describe('Restore purchases', () => {
  it.each([
    [/^Purchase restored/, PURCHASE, ENTITLEMENTS.active],
    [/no subscription to restore/, null, null],
    [/has no subscription/, PURCHASE, ENTITLEMENTS.expired],
    [/already belongs to another business/, PURCHASE, buildErrorResponse(409, 'receipt_in_use')],
  ])('shows %s when the store returns %j', async (message, purchase, response) => {
    const { billing, server } = await renderPlan();
    billing.restore.mockResolvedValue(purchase);
    server.setRoute(PURCHASE_ROUTE, response);

    await pressButton('Restore purchases');

    expect(queryToast()).toHaveTextContent(message);
  });

  it('reports an unreachable store', async () => {
    const { billing } = await renderPlan();
    billing.restore.mockRejectedValue(STORE_ERROR);

    await pressButton('Restore purchases');

    expect(queryToast()).toHaveTextContent('The store is not reachable');
  });
});

describe('a purchase that the server lacks', () => {
  it.each<[string, (services: FakeServices) => Promise<void>]>([
    ['launch', restartApp],
    ['return to the foreground', () => suspendAndResumeApp()],
    [
      'reconnection',
      async ({ network }) => {
        await network.emitConnection(false);
        await network.emitConnection(true);
      },
    ],
  ])('is recorded at the next %s', async (_, triggerSync) => {
    const services = await renderSignedInApp();
    services.billing.currentEntitlement.mockResolvedValue(PURCHASE);

    await triggerSync(services);

    expect(screen.getByText('0/150')).toBeOnTheScreen();
  });
});

it('keeps the plan when the store is unreachable on return to the foreground', async () => {
  const { billing } = await renderSignedInApp({ entitlement: ENTITLEMENTS.active });
  billing.currentEntitlement.mockRejectedValue(STORE_ERROR);

  await suspendAndResumeApp();

  expect(screen.getByText('0/150')).toBeOnTheScreen();
});

it('stays online when the server cannot verify a background purchase', async () => {
  const { billing, server } = await renderSignedInApp();
  billing.currentEntitlement.mockResolvedValue(PURCHASE);
  server.setRoute('POST /entitlement/purchase', buildErrorResponse(503, 'service_unavailable'));

  await suspendAndResumeApp();

  expect(screen.queryByText('You’re offline')).toBeNull();
});
