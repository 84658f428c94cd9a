import { buildRows } from '../../../../src/domain/document-parser/layout/build-rows';
import type { OcrLine } from '../../../../src/domain/document-parser/ocr-line';
import { rotatePhoto, splitLine } from '../../../support/documents/ocr-faults';
import { buildColumn } from '../../../support/documents/ocr-lines';

const TEXTS = ['A long label above a short value', 'F', 'Second label', 'VALUE', 'Third', 'END'];

const listRowTexts = (lines: OcrLine[]) => buildRows(lines).map(row => row.text);

describe('buildRows', () => {
  it('orders lines from top to bottom', () => {
    expect(listRowTexts(buildColumn(TEXTS).reverse())).toEqual(TEXTS);
  });

  it.each([-12, 12, 90, 184, 265])('restores the order after a rotation of %d degrees', degrees => {
    expect(listRowTexts(rotatePhoto(buildColumn(TEXTS), degrees))).toEqual(TEXTS);
  });

  it('joins the fragments of a split line', () => {
    const [line] = buildColumn(['ANNA CHIARA']);

    expect(listRowTexts(splitLine(line, 4, 1).reverse())).toEqual(['ANNA CHIARA']);
  });

  it('joins a final check digit across dropped fillers', () => {
    const [line] = buildColumn(['9203147F3303142ITA<<<<<<<<<<<4']);

    expect(listRowTexts(splitLine(line, 18, 11))).toEqual(['9203147F3303142ITA 4']);
  });

  it('keeps two columns apart', () => {
    const lines = [...buildColumn(['SESSO']), ...buildColumn(['STATURA'], { x: 160 })];

    expect(listRowTexts(lines)).toEqual(['SESSO', 'STATURA']);
  });

  it('drops a line without a box', () => {
    expect(buildRows([{ text: 'NOME', box: { x: 0, y: 0, width: 0, height: 0 } }])).toEqual([]);
  });
});
