import { screen } from '@testing-library/react-native';
import { NEW_CARD, VALID_MEMBER } from '../../support/app/fixtures';
import { renderReview, tickFlagsCheckbox } from '../../support/app/flows';
import { enterText, pressButton } from '../../support/app/interactions';
import { countStackScreens } from '../../support/app/phone';
import { listSurnames, queryHeading } from '../../support/app/queries';
import { buildMember } from '../../support/builders';
import { buildCardSides } from '../../support/documents/side-readings';
import { buildErrorResponse } from '../../support/fake-transport';

const NAMESAKE = buildMember({ taxCode: null });

function renderDuplicate(sides = buildCardSides(), member = buildMember()) {
  return renderReview(sides, { members: [member] });
}

describe('a duplicate', () => {
  it.each([
    ['document', buildCardSides()],
    ['tax code', NEW_CARD],
  ])('with the same %s is reported on entering Review', async (reason, sides) => {
    await renderDuplicate(sides);

    expect(screen.getByText(`A member has the same ${reason}.`)).toBeOnTheScreen();
  });

  it('is reported when only the server knows it', async () => {
    const { server } = await renderReview();
    server.members = [buildMember()];
    server.setRoute('POST /members', buildErrorResponse(409, 'duplicate_member'));

    await pressButton('Confirm member');

    expect(queryHeading('Already in the register')).toBeOnTheScreen();
  });

  it('opens the existing member in place of the flow', async () => {
    await renderDuplicate();

    await pressButton('Open existing member');

    expect(queryHeading('Bianchi Giulia')).toBeOnTheScreen();
    expect(countStackScreens()).toBe(2);
  });

  it('stays blocked while the details are unchanged', async () => {
    const { server } = await renderDuplicate();
    await pressButton('Correct the details');

    await pressButton('Confirm member');

    expect(queryHeading('Already in the register')).toBeOnTheScreen();
    expect(server.listRequests('POST /members')).toEqual([]);
  });

  it('is enrolled once a misread number is corrected', async () => {
    const { server } = await renderDuplicate(
      buildCardSides({ documentNumber: 'VE12345AB' }),
      VALID_MEMBER,
    );
    await pressButton('Correct the details');

    await enterText('Document number', 'VE12346AB');
    await tickFlagsCheckbox();
    await pressButton('Confirm member');

    expect(server.members).toHaveLength(2);
  });

  it('renews with the scan when the document is new', async () => {
    const { server } = await renderDuplicate(NEW_CARD);

    await pressButton('Renew');
    await pressButton('Confirm member');

    expect(server.listBodies('POST /members/member-1/renew')).toMatchObject([
      { document: { number: 'CB99999ZZ' } },
    ]);
  });

  it('renews from Document type when the scanned document is on file', async () => {
    await renderDuplicate();

    await pressButton('Renew');

    expect(screen.getByText('New document for Bianchi Giulia')).toBeOnTheScreen();
  });
});

describe('a namesake', () => {
  it('is reported on entering Review', async () => {
    await renderDuplicate(NEW_CARD, NAMESAKE);

    expect(screen.getByText('A member has the same name and date of birth.')).toBeOnTheScreen();
  });

  it('is enrolled without a second prompt', async () => {
    await renderDuplicate(NEW_CARD, NAMESAKE);

    await pressButton('It is a different person');
    await pressButton('Confirm member');

    expect(listSurnames()).toEqual(['Bianchi', 'Bianchi']);
  });
});
