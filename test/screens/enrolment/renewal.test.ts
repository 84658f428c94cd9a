import { screen } from '@testing-library/react-native';
import type { SideReading } from '../../../src/domain/document-parser/parse-side';
import type { RenewalRequest } from '../../../src/types/api';
import { NEW_CARD, VALID_MEMBER } from '../../support/app/fixtures';
import { renderMemberDetail, scanDocument } from '../../support/app/flows';
import { pressButton } from '../../support/app/interactions';
import { getButton, queryHeading, queryToast } from '../../support/app/queries';
import { buildMember } from '../../support/builders';
import { DEFAULT_FIELDS } from '../../support/documents/fields';
import { buildCardSides, buildPassportSide } from '../../support/documents/side-readings';
import { buildErrorResponse, buildNetworkFailure } from '../../support/fake-transport';

const RENEW_ROUTE = 'POST /members/member-1/renew';

async function renderRenewalReview(sides: SideReading[] = NEW_CARD, member = buildMember()) {
  const services = await renderMemberDetail(member, { members: [member, VALID_MEMBER] });
  await pressButton('Renew document');
  await scanDocument(services, sides);
  return services;
}

it('skips the Privacy step', async () => {
  await renderMemberDetail();

  await pressButton('Renew document');

  expect(screen.getByRole('progressbar', { name: 'Step 1 of 4' })).toBeOnTheScreen();
});

it('returns to Member detail with the old document in the history', async () => {
  await renderRenewalReview();

  await pressButton('Confirm member');

  expect(getButton(/CB99999ZZ/)).toHaveTextContent(/Current/);
  expect(getButton(/CA48213KD/)).not.toHaveTextContent(/Current/);
});

it('keeps the stored tax code when a passport has none', async () => {
  await renderRenewalReview([buildPassportSide()]);

  expect(screen.getByLabelText('Tax code')).toHaveDisplayValue(DEFAULT_FIELDS.taxCode);
});

it('succeeds when it is repeated after a lost response', async () => {
  const { server } = await renderRenewalReview();
  server.setRoute(RENEW_ROUTE, ({ body }) => {
    server.renewMember(buildMember(), body as RenewalRequest);
    return buildNetworkFailure();
  });
  await pressButton('Confirm member');
  server.resetRoutes();

  await pressButton('Confirm member');

  expect(queryToast()).toHaveTextContent('Document renewed for Bianchi Giulia');
});

it('ends when another device deletes the member', async () => {
  const { server } = await renderRenewalReview();
  server.members = [];

  await server.emitEvent('members_changed');

  expect(queryHeading('Member deleted')).toBeOnTheScreen();
});

describe.each([
  ['This document is already on file', buildCardSides()],
  ['These details belong to another member', buildCardSides({ documentNumber: 'VE12345AB' })],
])('the refusal "%s"', (title, sides) => {
  it('returns on Confirm, and nothing is sent', async () => {
    const { server } = await renderRenewalReview(sides);
    await pressButton('Correct the details');

    await pressButton('Confirm member');

    expect(queryHeading(title)).toBeOnTheScreen();
    expect(server.listRequests(RENEW_ROUTE)).toEqual([]);
  });

  it('offers another scan', async () => {
    await renderRenewalReview(sides);

    await pressButton('Scan another document');

    expect(queryHeading('Which document?')).toBeOnTheScreen();
  });
});

describe('a different name or birth date', () => {
  async function confirmDifferentPerson() {
    const member = buildMember({ surname: 'Bianco', birthDate: '1990-01-02' });
    const services = await renderRenewalReview(NEW_CARD, member);
    await pressButton('Confirm member');
    return services;
  }

  it('is shown beside the stored value', async () => {
    await confirmDifferentPerson();

    expect(queryHeading('Surname')?.parent).toHaveTextContent(/Bianco.*Bianchi/);
    expect(queryHeading('Date of birth')?.parent).toHaveTextContent(/02\/01\/1990.*14\/03\/1992/);
  });

  it.each([
    ['Same person, renew', 1],
    ['Cancel', 0],
  ])('answered with "%s" sends %i request', async (choice, requestCount) => {
    const { server } = await confirmDifferentPerson();

    await pressButton(choice);

    expect(server.listRequests(RENEW_ROUTE)).toHaveLength(requestCount);
  });
});

describe('an earlier expiry', () => {
  async function confirmEarlierExpiry() {
    const sides = buildCardSides({ documentNumber: 'CB99999ZZ', expiryDate: '2030-03-14' });
    const { server } = await renderRenewalReview(sides);
    server.setRoute(RENEW_ROUTE, buildErrorResponse(409, 'earlier_expiry'));
    await pressButton('Confirm member');
    server.resetRoutes();
    return server;
  }

  it('is shown beside the stored one', async () => {
    await confirmEarlierExpiry();

    expect(queryHeading('Expiry date')?.parent).toHaveTextContent(/14\/03\/2033.*14\/03\/2030/);
  });

  it('is sent with allowEarlierExpiry only after Renew anyway', async () => {
    const server = await confirmEarlierExpiry();

    await pressButton('Renew anyway');

    expect(server.listBodies(RENEW_ROUTE)).toMatchObject([
      { allowEarlierExpiry: false },
      { allowEarlierExpiry: true },
    ]);
  });

  it('returns to Review after Cancel', async () => {
    await confirmEarlierExpiry();

    await pressButton('Cancel');

    expect(getButton('Confirm member')).toBeEnabled();
  });
});
