import { assessCapture } from '../../../src/domain/document-parser/assess-capture';
import { parseSide } from '../../../src/domain/document-parser/parse-side';
import { buildMrzRows } from '../../support/documents/mrz-rows';
import { buildColumn } from '../../support/documents/ocr-lines';
import {
  BLANK_SIDE,
  buildCardSides,
  buildPassportSide,
  DEFAULT_FIELDS,
} from '../../support/documents/side-readings';

const parseTexts = (texts: string[]) => parseSide(buildColumn(texts));

const [FRONT, BACK] = buildCardSides();
const PASSPORT = buildPassportSide();
const FRONT_WITH_MRZ = parseTexts(buildMrzRows('TD2', DEFAULT_FIELDS));
const BACK_WITHOUT_MRZ = parseTexts(['Autorité / Authority', 'LYON']);

describe('assessCapture', () => {
  it.each([
    ['the front', 'id_card', FRONT, 'card_front', 'card_back'],
    ['the back', 'id_card', BACK, 'card_back', 'card_front'],
    ['a card taken as a passport', 'passport', FRONT, 'card_front', 'card_back'],
  ] as const)('asks for the other side after %s', (_, type, side, capturedTarget, nextTarget) => {
    expect(assessCapture(type, [side])).toEqual({
      status: 'incomplete',
      capturedTarget,
      nextTarget,
    });
  });

  it.each([
    ['the front, then the back', [FRONT, BACK], 'card_back'],
    ['the back, then the front', [BACK, FRONT], 'card_front'],
    ['a passport taken as a card', [PASSPORT], 'passport_page'],
    ['a legible passport without MRZ', [{ ...PASSPORT, mrz: null }], 'passport_page'],
    ['a front that holds the MRZ', [FRONT_WITH_MRZ], 'card_front'],
    ['a front that holds the MRZ, then a blank back', [FRONT_WITH_MRZ, BLANK_SIDE], 'card_back'],
    ['a legible card without MRZ', [FRONT, BACK_WITHOUT_MRZ], 'card_back'],
  ])('completes with %s', (_, sides, capturedTarget) => {
    expect(assessCapture('id_card', sides)).toEqual({ status: 'complete', capturedTarget });
  });

  it.each([
    ['a photo without text', 'no_document', [BLANK_SIDE]],
    ['a second photo without text', 'no_document', [FRONT, BLANK_SIDE]],
    [
      'a timetable',
      'no_document',
      [parseTexts(['YOGA', '11.01.2027', '18.01.2027', '25.01.2027'])],
    ],
    ['a front with one legible field', 'unreadable', [parseTexts(['COGNOME', 'BIANCHI'])]],
    ['a back with part of an MRZ', 'unreadable', [FRONT, parseTexts(['BIANCHI<<GIULIA<<<<<'])]],
    ['the front twice', 'same_side', [FRONT, FRONT]],
    ['the back twice', 'same_side', [BACK, BACK]],
    ['a passport cover', 'wrong_side', [parseTexts(['REPUBBLICA ITALIANA', 'PASSAPORTO'])]],
    ['a first photo of a back without data', 'wrong_side', [BACK_WITHOUT_MRZ]],
    ['a passport after the front of a card', 'wrong_side', [FRONT, PASSPORT]],
  ])('rejects %s as %s', (_, reason, sides) => {
    expect(assessCapture('id_card', sides)).toEqual({ status: 'rejected', reason });
  });
});
