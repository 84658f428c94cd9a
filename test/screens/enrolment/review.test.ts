import { fireEvent, screen } from '@testing-library/react-native';
import { EXPIRED_CARD } from '../../support/app/fixtures';
import { renderReview, tickFlagsCheckbox } from '../../support/app/flows';
import {
  enterSearchQuery,
  enterText,
  pressButton,
  pressControl,
} from '../../support/app/interactions';
import {
  getButton,
  getFieldMessage,
  listHostElements,
  queryButton,
  queryHeading,
} from '../../support/app/queries';
import { buildTaxCode, DEFAULT_FIELDS } from '../../support/documents/fields';
import { buildCardSides, buildPassportSide } from '../../support/documents/side-readings';

const MINOR_FIELDS = { ...DEFAULT_FIELDS, birthDate: '2015-03-14' };
const MINOR_CARD = buildCardSides({ ...MINOR_FIELDS, taxCode: buildTaxCode(MINOR_FIELDS) });

function getFlagsCheckbox() {
  return screen.getByRole('checkbox', { name: 'I have reviewed the flags' });
}

it('shows the fields that were read', async () => {
  await renderReview();

  const inputs = listHostElements('TextInput').map(({ props }) => [
    props['aria-label'],
    props.value,
  ]);
  expect(Object.fromEntries(inputs)).toEqual({
    Surname: 'Bianchi',
    'Given names': 'Giulia',
    'Date of birth': '14/03/1992',
    'Tax code': DEFAULT_FIELDS.taxCode,
    'Place of birth': 'Milano (MI)',
    'Document number': 'CA48213KD',
    'Issue date': '09/06/2023',
    'Expiry date': '14/03/2033',
  });
});

describe('a flag', () => {
  it('is listed with its result and its explanation', async () => {
    await renderReview(EXPIRED_CARD);

    expect(screen.getByLabelText(/^Failed.*Document expired.*20\/02\/2027/)).toBeOnTheScreen();
  });

  it('disables Confirm', async () => {
    await renderReview(EXPIRED_CARD);

    expect(getButton('Confirm member')).toBeDisabled();
  });

  it('disables Confirm again when the tick is removed', async () => {
    await renderReview(EXPIRED_CARD);
    await tickFlagsCheckbox();

    await fireEvent.press(getFlagsCheckbox());

    expect(getButton('Confirm member')).toBeDisabled();
  });

  it('is stored as overridden after the tick', async () => {
    const { server } = await renderReview(EXPIRED_CARD);

    await tickFlagsCheckbox();
    await pressButton('Confirm member');

    expect(server.members[0].documents[0]).toMatchObject({
      overriddenFlags: true,
      checks: expect.arrayContaining([{ code: 'expired', result: 'fail', detail: '2027-02-20' }]),
    });
  });

  it('appears during an edit and marks only the fields that it concerns', async () => {
    await renderReview();

    await enterText('Date of birth', '15/03/1992');

    const markedInputs = screen.getAllByHintText('Tax code does not match');
    expect(markedInputs.map(input => input.props['aria-label'])).toEqual([
      'Date of birth',
      'Tax code',
    ]);
  });

  it('needs no tick once its field is corrected', async () => {
    await renderReview([buildPassportSide()]);

    await enterText('Tax code', buildTaxCode(DEFAULT_FIELDS));

    expect(getButton('Confirm member')).toBeEnabled();
  });

  it('is raised when a reliably read expiry date is overwritten', async () => {
    await renderReview(EXPIRED_CARD);

    await enterText('Expiry date', '20/02/2033');

    expect(getFieldMessage('Expiry date')).toBe('Differs from the document');
  });

  it('clears the tick when it is new', async () => {
    await renderReview(EXPIRED_CARD);
    await tickFlagsCheckbox();

    await enterText('Tax code', 'ABC');

    expect(getFlagsCheckbox()).not.toBeChecked();
  });

  it('keeps the tick through an unrelated edit', async () => {
    await renderReview(EXPIRED_CARD);
    await tickFlagsCheckbox();

    await enterText('Place of birth', 'Monza');

    expect(getFlagsCheckbox()).toBeChecked();
  });

  it('asks for the tax code that an Italian passport lacks', async () => {
    await renderReview([buildPassportSide()]);

    expect(getFieldMessage('Tax code')).toBe('Tax code missing');
  });
});

describe('the guardian', () => {
  it('is not requested for an adult', async () => {
    await renderReview();

    expect(screen.queryByLabelText('Parent or guardian')).toBeNull();
  });

  it('passes the age check of a minor', async () => {
    await renderReview(MINOR_CARD);

    await enterText('Parent or guardian', 'Bianchi Marco');

    expect(screen.getByLabelText(/^Passed.*Minor, guardian recorded/)).toBeOnTheScreen();
  });

  it('keeps its field after the first character', async () => {
    await renderReview(MINOR_CARD);
    const input = screen.getByLabelText('Parent or guardian');

    await enterText('Parent or guardian', 'B');

    expect(input).toBeOnTheScreen();
  });

  it('is saved with the member', async () => {
    const { server } = await renderReview(MINOR_CARD);
    await enterText('Parent or guardian', 'Bianchi Marco');

    await pressButton('Confirm member');

    expect(server.members).toMatchObject([{ guardianName: 'Bianchi Marco' }]);
  });
});

describe('the form', () => {
  it('stores No expiry as 9999-01-01', async () => {
    const { server } = await renderReview(EXPIRED_CARD);

    await pressControl('checkbox', 'No expiry');
    await tickFlagsCheckbox();
    await pressButton('Confirm member');

    expect(server.members[0].documents[0].expiryDate).toBe('9999-01-01');
  });

  it('adds the slashes that a numeric keypad lacks', async () => {
    await renderReview();

    await enterText('Issue date', '01022024');

    expect(screen.getByLabelText('Issue date')).toHaveDisplayValue('01/02/2024');
  });

  it('takes a country from a searchable sheet', async () => {
    await renderReview();

    await pressButton('Nationality, Italy');
    await enterSearchQuery('fran');
    await pressControl('radio', 'France');

    expect(queryButton('Nationality, France')).toBeOnTheScreen();
  });

  it.each([
    ['Document number', '', 'Required'],
    ['Issue date', '31/02/2024', 'Enter a real date as dd/mm/yyyy'],
    ['Issue date', '02/03/2027', 'This date is in the future'],
  ])('is not sent when %s is "%s"', async (label, text, message) => {
    const { server } = await renderReview();
    await enterText(label, text);

    await pressButton('Confirm member');

    expect(getFieldMessage(label)).toBe(message);
    expect(server.members).toEqual([]);
  });

  it.each([
    ['Retake', 'Back of the card'],
    ['Cancel', 'Review'],
  ])('asks before a new photo replaces it, and follows "%s"', async (choice, expectedTitle) => {
    await renderReview();

    await pressButton('Back');
    await pressButton(choice);

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
  });
});
