import { screen } from '@testing-library/react-native';
import { SIGNATURE_PNG } from '../../support/app/FakeSignaturePad';
import { EXPIRED_MEMBER, EXPIRING_MEMBER, OFFLINE_MESSAGE } from '../../support/app/fixtures';
import { renderMemberDetail } from '../../support/app/flows';
import { pressButton } from '../../support/app/interactions';
import { getButton, queryButton, queryHeading, queryToast } from '../../support/app/queries';
import { renderSignedInApp } from '../../support/app/render-app';
import { buildBusiness, buildDocument, buildMember } from '../../support/builders';
import { DEFAULT_FIELDS } from '../../support/documents/fields';
import { buildNetworkFailure } from '../../support/fake-transport';

const SIGNED_MEMBER = buildMember({ consent: { ...buildMember().consent, hasSignature: true } });

describe('the profile', () => {
  it('shows every field', async () => {
    await renderMemberDetail(buildMember({ guardianName: 'Bianchi Marco' }));

    const expectedTexts = [
      '14/03/1992, Milano (MI)',
      'F',
      'Italy',
      DEFAULT_FIELDS.taxCode,
      'Bianchi Marco',
      'CA48213KD',
      '09/06/2023 – 14/03/2033',
      'Acknowledged 05/01/2027',
    ];
    expect(expectedTexts.filter(text => !screen.queryByText(text))).toEqual([]);
  });

  it('says so when another device deletes the member', async () => {
    const { server } = await renderMemberDetail();
    server.members = [];

    await server.emitEvent('members_changed');

    expect(screen.getByText('This member is no longer in the register.')).toBeOnTheScreen();
  });
});

describe('a document', () => {
  it.each([
    [/No expiry/, buildDocument({ expiryDate: '9999-01-01' })],
    [/Confirmed despite flags/, buildDocument({ overriddenFlags: true })],
  ])('is summarised with %s', async (text, document) => {
    await renderMemberDetail(buildMember({ documents: [document] }));

    expect(getButton(/CA48213KD/)).toHaveTextContent(text);
  });

  it.each([
    [/Under 18/, buildDocument({ checks: [{ code: 'underage', result: 'warn', detail: '' }] })],
    [/Corrected on 10\/02\/2027/, buildDocument({ editedAt: '2027-02-10T09:00:00Z' })],
  ])('expands to show %s', async (text, document) => {
    await renderMemberDetail(buildMember({ documents: [document] }));

    await pressButton(/CA48213KD/);

    expect(getButton(/CA48213KD/)).toBeExpanded();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('the signature', () => {
  async function renderSignedMember(response: object) {
    const { server } = await renderSignedInApp({ members: [SIGNED_MEMBER] });
    server.setRoute('GET /members/member-1', response);
    await pressButton(/Bianchi/);
  }

  it('is shown as a thumbnail', async () => {
    await renderSignedMember({ ...SIGNED_MEMBER, consent: { signaturePng: SIGNATURE_PNG } });

    expect(screen.getByLabelText('Signature').props.source.uri).toContain(SIGNATURE_PNG);
  });

  it('is described as available when connected if it was never loaded', async () => {
    await renderSignedMember(buildNetworkFailure());

    expect(screen.getByText('Signature available when connected')).toBeOnTheScreen();
  });

  it('is described as missing when the member did not sign', async () => {
    await renderMemberDetail();

    expect(screen.getByText('Not signed')).toBeOnTheScreen();
  });
});

describe('the acknowledged notice', () => {
  it.each([
    ['First text.', { version: 1, text: 'First text.' }],
    ['Available when connected', buildNetworkFailure()],
  ])('of an earlier version shows "%s"', async (expectedText, response) => {
    const business = buildBusiness({ privacyNoticeVersion: 2 });
    const { server } = await renderMemberDetail(buildMember(), { business });
    server.setRoute('GET /privacy-notices/1', response);

    await pressButton(/Read version 1/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('hands over the data as text without a plan', async () => {
    const { sharing } = await renderMemberDetail();

    await pressButton('Share this member’s data');

    expect(sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Palestra Aurora.*Bianchi.*CA48213KD/s),
    );
  });

  it('reports a failure of the share sheet', async () => {
    const { sharing } = await renderMemberDetail();
    sharing.shareText.mockRejectedValue(new Error('shareText failed.'));

    await pressButton('Share this member’s data');

    expect(queryToast()).toHaveTextContent('Something went wrong. Try again.');
  });

  it.each([
    ['expires on 11/03/2027', EXPIRING_MEMBER],
    ['expired on 20/02/2027', EXPIRED_MEMBER],
  ])('prepares a reminder that the document %s', async (text, member) => {
    const { sharing } = await renderMemberDetail(member);

    await pressButton('Send a reminder');

    expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(text));
  });

  it('offers no reminder for a valid document', async () => {
    await renderMemberDetail();

    expect(queryButton('Send a reminder')).toBeNull();
  });
});

describe('deletion', () => {
  async function answerDeletePrompt(choice: string) {
    await pressButton('Delete member');
    await pressButton(choice);
  }

  it('returns to Register without the member', async () => {
    await renderMemberDetail();

    await answerDeletePrompt('Delete member');

    expect(queryHeading(/^No members yet/)).toBeOnTheScreen();
  });

  it('leaves none of the data in storage', async () => {
    const { stateStorage } = await renderMemberDetail();

    await answerDeletePrompt('Delete member');

    expect(stateStorage.dumpValues()).not.toMatch(/Bianchi|CA48213KD/);
  });

  it('does not happen after Cancel', async () => {
    const { server } = await renderMemberDetail();

    await answerDeletePrompt('Cancel');

    expect(server.members).toHaveLength(1);
  });

  it('needs a connection', async () => {
    const { server } = await renderMemberDetail();
    server.failAllRequests();

    await answerDeletePrompt('Delete member');

    expect(queryToast()).toHaveTextContent(OFFLINE_MESSAGE);
    expect(queryHeading('Bianchi Giulia')).toBeOnTheScreen();
  });
});
