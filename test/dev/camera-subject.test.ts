import { selectSpecimenPhoto } from '../../dev/preview/services/camera-subject';

describe('selectSpecimenPhoto', () => {
  it.each([
    ['card_front', 'valid_card.card_front.webp'],
    ['card_back', 'valid_card.card_back.webp'],
    ['passport_page', 'expired_passport.passport_page.webp'],
  ] as const)('follows the target %s by default', (target, expectedFileName) => {
    const fileName = selectSpecimenPhoto(
      { specimen: 'automatic', cameraSide: 'requested' },
      target,
    );

    expect(fileName).toBe(expectedFileName);
  });

  it('prefers cameraSide to the target', () => {
    const fileName = selectSpecimenPhoto(
      { specimen: 'minor_card', cameraSide: 'back' },
      'card_front',
    );

    expect(fileName).toBe('minor_card.card_back.webp');
  });

  it('shows the only page of a passport when the target is the back of a card', () => {
    const fileName = selectSpecimenPhoto(
      { specimen: 'renewed_passport', cameraSide: 'requested' },
      'card_back',
    );

    expect(fileName).toBe('renewed_passport.passport_page.webp');
  });
});
