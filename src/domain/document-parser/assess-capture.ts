import type { CaptureTarget, DocumentType } from '../document';
import { classifySide } from './classify-side';
import type { SideReading } from './parse-side';
import type { LabelKind } from './print/label-phrases';

export type CaptureProblem = 'no_document' | 'unreadable' | 'same_side' | 'wrong_side';

type CaptureAssessment =
  | { status: 'rejected'; reason: CaptureProblem }
  | { status: 'incomplete'; capturedTarget: CaptureTarget; nextTarget: CaptureTarget }
  | { status: 'complete'; capturedTarget: CaptureTarget };

const HOLDER_LABEL_KINDS: LabelKind[] = [
  'surname',
  'givenNames',
  'birthDate',
  'birthPlaceAndDate',
  'nationality',
];

/** Returns true when `side` is one that holds the data, however little of it was read. */
function isDataSide({ hasMrzText, labelKinds }: SideReading): boolean {
  return (
    hasMrzText ||
    labelKinds.some(kind => [...HOLDER_LABEL_KINDS, 'cardTitle', 'taxCode'].includes(kind))
  );
}

function rejectUnclassifiedSide(side: SideReading): CaptureAssessment {
  if (isDataSide(side)) {
    return { status: 'rejected', reason: 'unreadable' };
  }
  return { status: 'rejected', reason: side.labelKinds.length > 0 ? 'wrong_side' : 'no_document' };
}

function assessFirstSide(documentType: DocumentType, side: SideReading): CaptureAssessment {
  const capturedTarget = classifySide(side, documentType);
  if (!capturedTarget) {
    return rejectUnclassifiedSide(side);
  }
  if (capturedTarget === 'card_back') {
    return { status: 'incomplete', capturedTarget, nextTarget: 'card_front' };
  }
  // A card with its MRZ on the front has nothing to read on the back.
  return capturedTarget === 'passport_page' || side.mrz
    ? { status: 'complete', capturedTarget }
    : { status: 'incomplete', capturedTarget, nextTarget: 'card_back' };
}

function assessSecondSide(firstSide: SideReading, side: SideReading): CaptureAssessment {
  const firstTarget = classifySide(firstSide, 'id_card');
  const capturedTarget = classifySide(side, 'id_card');
  if (!capturedTarget) {
    const isBackWithoutData =
      firstTarget === 'card_front' &&
      !isDataSide(side) &&
      (firstSide.mrz !== null || side.labelKinds.length > 0);
    return isBackWithoutData
      ? { status: 'complete', capturedTarget: 'card_back' }
      : rejectUnclassifiedSide(side);
  }
  if (capturedTarget === firstTarget) {
    return { status: 'rejected', reason: 'same_side' };
  }
  return capturedTarget === 'passport_page'
    ? { status: 'rejected', reason: 'wrong_side' }
    : { status: 'complete', capturedTarget };
}

/**
 * Assesses the photo just taken, which is the last of one or two `sides`. `documentType` is the
 * operator's choice; what the photo shows overrides it.
 */
export function assessCapture(documentType: DocumentType, sides: SideReading[]): CaptureAssessment {
  const [firstSide, secondSide] = sides;
  return secondSide
    ? assessSecondSide(firstSide, secondSide)
    : assessFirstSide(documentType, firstSide);
}
