import languageDataUrl from '@tesseract.js-data/eng/4.0.0/eng.traineddata.gz?url';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import workerUrl from 'tesseract.js/dist/worker.min.js?url';
import coreUrl from 'tesseract.js-core/tesseract-core-simd.wasm.js?url';
import type { OcrLine } from '../../../src/domain/document-parser/ocr-line';

let workerPromise: Promise<Worker> | undefined;

async function startWorker(): Promise<Worker> {
  // The default LSTM engine cannot read the filler characters of an MRZ.
  const worker = await createWorker('eng', OEM.TESSERACT_ONLY, {
    workerPath: workerUrl,
    corePath: coreUrl,
    langPath: languageDataUrl.slice(0, languageDataUrl.lastIndexOf('/')),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    user_defined_dpi: '300',
    // With learning enabled, a result depends on the photos that were read before it.
    classify_enable_learning: '0',
    // Chopping splits the M of OCR-B into three characters.
    chop_enable: '0',
    // The minimum ratio of a space to a gap between letters. The default, 1.5, splits words.
    tosp_min_sane_kn_sp: '4',
  });
  return worker;
}

export async function recognizeLines(imageUri: string): Promise<OcrLine[]> {
  workerPromise ??= startWorker().catch(error => {
    workerPromise = undefined;
    throw error;
  });
  const worker = await workerPromise;
  const { data } = await worker.recognize(imageUri, {}, { blocks: true, text: false });
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text: text.trim(),
      box: { x: x0, y: y0, width: x1 - x0, height: y1 - y0 },
    }));
}
