import { assessCapture } from '../../../src/domain/document-parser/assess-capture';
import { parseSide } from '../../../src/domain/document-parser/parse-side';
import { CORPUS, measureAccuracy } from '../../support/documents/corpus';

describe.each([
  { engine: 'mlkit-simulated', minAllFieldsAccuracy: 92 },
  { engine: 'paddleocr', minAllFieldsAccuracy: 80 },
])('accuracy on the $engine cases', ({ engine, minAllFieldsAccuracy }) => {
  const accuracy = measureAccuracy(engine);

  it('reads the core fields of at least 97%', () => {
    expect(accuracy.coreFieldsAccuracy).toBeGreaterThanOrEqual(97);
  });

  it(`reads every field of at least ${minAllFieldsAccuracy}%`, () => {
    expect(accuracy.allFieldsAccuracy).toBeGreaterThanOrEqual(minAllFieldsAccuracy);
  });

  it('flags at most 5% although they were read correctly', () => {
    expect(accuracy.falsePositiveRate).toBeLessThanOrEqual(5);
  });

  it('completes the capture of every document', () => {
    const statuses = CORPUS.filter(corpusCase => corpusCase.engine === engine).map(
      ({ documentType, front, back }) =>
        assessCapture(documentType, (back ? [front, back] : [front]).map(parseSide)).status,
    );

    expect(new Set(statuses)).toEqual(new Set(['complete']));
  });
});

describe.each(['mlkit-simulated', 'paddleocr', 'tesseract'])('flags on the %s cases', engine => {
  const accuracy = measureAccuracy(engine);

  it('flags every document with a misread core field', () => {
    expect(accuracy.silentErrorCount).toBe(0);
  });

  it('flags every planted defect', () => {
    expect(accuracy.missedDefectCount).toBe(0);
  });
});
