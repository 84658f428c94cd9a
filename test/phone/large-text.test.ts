import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';
import { EXPIRED_CARD, EXPIRED_MEMBER, VALID_MEMBER } from '../support/app/fixtures';
import { renderMemberEditor, renderReview } from '../support/app/flows';
import { pressButton } from '../support/app/interactions';
import { setFontScale } from '../support/app/phone';
import { getButton, listAncestors } from '../support/app/queries';
import { renderSignedInApp } from '../support/app/render-app';

function isInSameRow(first: TestInstance, second: TestInstance) {
  const secondAncestors = listAncestors(second);
  const container = listAncestors(first).find(ancestor => secondAncestors.includes(ancestor));
  return StyleSheet.flatten(container?.props.style)?.flexDirection === 'row';
}

describe.each([
  { fontScale: 1, isSideBySide: true },
  { fontScale: 2, isSideBySide: false },
])('at fontScale $fontScale, isSideBySide is $isSideBySide', ({ fontScale, isSideBySide }) => {
  beforeEach(() => setFontScale(fontScale));

  it('for a pair of fields', async () => {
    await renderMemberEditor();

    const [surname, givenNames] = screen.getAllByLabelText(/^(Surname|Given names)$/);
    expect(isInSameRow(surname, givenNames)).toBe(isSideBySide);
  });

  it('for a name and its status chip', async () => {
    await renderSignedInApp({ members: [VALID_MEMBER] });

    expect(isInSameRow(screen.getByText('Verdi'), screen.getByText('Valid'))).toBe(isSideBySide);
  });

  it('for a name and its Renew button', async () => {
    await renderSignedInApp({ members: [EXPIRED_MEMBER] });

    await pressButton(/^Expiry/);

    expect(isInSameRow(screen.getByText('Rossi Anna'), getButton(/^Renew/))).toBe(isSideBySide);
  });
});

it('lets every text and field of Review grow to 200%', async () => {
  await renderReview(EXPIRED_CARD);

  const elements = [...screen.getAllByText(/./), ...screen.getAllByDisplayValue(/./)];
  expect(new Set(elements.map(({ props }) => props.maxFontSizeMultiplier))).toEqual(new Set([2]));
});
