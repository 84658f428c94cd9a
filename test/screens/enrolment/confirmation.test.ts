import { screen } from '@testing-library/react-native';
import type { EnrolmentRequest } from '../../../src/types/api';
import {
  BUSINESS_NAME,
  ENTITLEMENTS,
  EXPIRED_MEMBER,
  OFFLINE_MESSAGE,
} from '../../support/app/fixtures';
import {
  confirmWithPendingResponse,
  postponeDraft,
  renderMemberDetail,
  renderReview,
} from '../../support/app/flows';
import { enterText, pressButton } from '../../support/app/interactions';
import { countStackScreens, suspendAndResumeApp } from '../../support/app/phone';
import { getButton, listSurnames, queryHeading, queryToast } from '../../support/app/queries';
import { renderSignedInApp } from '../../support/app/render-app';
import { buildEntitlement } from '../../support/builders';
import { buildErrorResponse, buildNetworkFailure } from '../../support/fake-transport';

describe('a confirmed enrolment', () => {
  it('sends the corrected fields', async () => {
    const { server } = await renderReview();
    await enterText('Place of birth', 'Monza');

    await pressButton('Confirm member');

    expect(server.listBodies('POST /members')).toMatchObject([
      {
        surname: 'Bianchi',
        birthDate: '1992-03-14',
        birthPlace: 'Monza',
        document: { type: 'id_card', number: 'CA48213KD', overriddenFlags: false },
      },
    ]);
  });

  it('returns to Register, which lists the member', async () => {
    await renderReview();

    await pressButton('Confirm member');

    expect(listSurnames()).toEqual(['Bianchi']);
  });

  it('updates the trial banner', async () => {
    const { server } = await renderReview();
    server.entitlement = buildEntitlement({ verificationsLeft: 9 });

    await pressButton('Confirm member');

    expect(screen.getByText('9 verifications, 30 days left')).toBeOnTheScreen();
  });

  it('offers no way back while the request is pending', async () => {
    const services = await renderReview();

    await confirmWithPendingResponse(services);

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  it('cannot be discarded while the request is pending', async () => {
    const services = await renderReview();

    await confirmWithPendingResponse(services);

    expect(getButton('Confirm member')).toBeBusy();
    expect(getButton('Discard')).toBeDisabled();
  });
});

describe('a failed request', () => {
  it.each([
    [OFFLINE_MESSAGE, buildNetworkFailure()],
    [/^Too many attempts/, buildErrorResponse(429, 'throttled')],
  ])('keeps the form and shows %s', async (message, response) => {
    const { server } = await renderReview();
    await enterText('Place of birth', 'Monza');
    server.setRoute('POST /members', response);

    await pressButton('Confirm member');

    expect(queryToast()).toHaveTextContent(message);
    expect(screen.getByLabelText('Place of birth')).toHaveDisplayValue('Monza');
  });
});

describe('a lost response', () => {
  async function confirmWithLostResponse() {
    const services = await renderReview();
    const { server } = services;
    server.setRoute('POST /members', ({ body }) => {
      server.enrolMember(body as EnrolmentRequest);
      return buildNetworkFailure();
    });
    await pressButton('Confirm member');
    server.resetRoutes();
    return services;
  }

  it('gives one member when the request is repeated', async () => {
    await confirmWithLostResponse();

    await pressButton('Confirm member');

    expect(listSurnames()).toEqual(['Bianchi']);
    expect(queryHeading(BUSINESS_NAME)).toBeOnTheScreen();
  });

  it('offers no way back to the camera once the register lists the member', async () => {
    await confirmWithLostResponse();

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  it('leaves no draft after the member is edited', async () => {
    await confirmWithLostResponse();
    await postponeDraft();
    await pressButton(/Bianchi/);
    await pressButton('Edit');
    await enterText('Place of birth', 'Monza');
    await pressButton('Save');
    await pressButton('Back');

    await pressButton('Enrol');

    expect(queryHeading('Please read this first')).toBeOnTheScreen();
  });

  it('leaves no draft after another device deletes the member', async () => {
    const { server, stateStorage } = await confirmWithLostResponse();
    await postponeDraft();

    server.members = [];
    await suspendAndResumeApp();

    expect(stateStorage.dumpValues()).not.toContain('Bianchi');
  });

  it('makes Discard say that the member was saved', async () => {
    await confirmWithLostResponse();

    await pressButton('Discard');

    expect(screen.getByText(/^Your last attempt was saved/)).toBeOnTheScreen();
  });
});

describe('an ended trial', () => {
  async function confirmAfterTrialEnd() {
    const services = await renderReview();
    services.server.entitlement = ENTITLEMENTS.verificationsSpent;
    services.server.setRoute('POST /members', buildErrorResponse(402, 'trial_ended'));
    await pressButton('Confirm member');
    services.server.resetRoutes();
  }

  it.each([
    ['Free verifications used up', ENTITLEMENTS.verificationsSpent],
    ['The free trial has ended', ENTITLEMENTS.trialDaysElapsed],
  ])('sends Enrol to Plan, which says "%s"', async (reason, entitlement) => {
    await renderSignedInApp({ entitlement });

    await pressButton('Enrol');

    expect(queryHeading('Plan')).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('sends Renew to Plan', async () => {
    await renderMemberDetail(EXPIRED_MEMBER, { entitlement: ENTITLEMENTS.verificationsSpent });

    await pressButton('Renew document');

    expect(queryHeading('Plan')).toBeOnTheScreen();
  });

  it('opens Plan in the middle of an enrolment', async () => {
    await confirmAfterTrialEnd();

    expect(screen.getByText(/^Subscribe to confirm this member/)).toBeOnTheScreen();
  });

  it('lets the waiting draft be confirmed after the purchase', async () => {
    await confirmAfterTrialEnd();

    await pressButton('Subscribe');
    await pressButton('Confirm member');

    expect(listSurnames()).toEqual(['Bianchi']);
  });

  it('keeps the waiting draft when Plan is left', async () => {
    await confirmAfterTrialEnd();

    await pressButton('Back');

    expect(screen.getByLabelText('Surname')).toHaveDisplayValue('Bianchi');
  });
});

describe('the member cap', () => {
  it('is explained before anyone is asked to sign', async () => {
    await renderSignedInApp({ entitlement: ENTITLEMENTS.atMemberCap });

    await pressButton('Enrol');

    expect(screen.getByText(/up to 150 members. Delete old members/)).toBeOnTheScreen();
    expect(countStackScreens()).toBe(1);
  });

  it('keeps the draft when it is reached in the middle of an enrolment', async () => {
    const { server } = await renderReview();
    server.setRoute('POST /members', buildErrorResponse(409, 'member_cap_reached'));

    await pressButton('Confirm member');
    await pressButton('Got it');

    expect(queryHeading('Review')).toBeOnTheScreen();
  });

  it('does not block a renewal', async () => {
    await renderMemberDetail(EXPIRED_MEMBER, { entitlement: ENTITLEMENTS.atMemberCap });

    await pressButton('Renew document');

    expect(queryHeading('Which document?')).toBeOnTheScreen();
  });
});
