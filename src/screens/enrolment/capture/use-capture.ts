import { type RefObject, useState } from 'react';
import type { CaptureTarget, DocumentReading } from '../../../domain/document';
import { assessCapture, type CaptureProblem } from '../../../domain/document-parser/assess-capture';
import type { SideReading } from '../../../domain/document-parser/parse-side';
import { reconcileSides } from '../../../domain/document-parser/reconcile-sides';
import type { Draft } from '../../../domain/draft';
import { buildFormValues, mergeStoredValues } from '../../../domain/forms/member-form';
import { useServices } from '../../../hooks/use-services';
import { useStoreDispatch, useStoreSelector } from '../../../redux/hooks';
import { selectRenewedMember, selectToday } from '../../../redux/selectors';
import { draftChanged } from '../../../redux/slices/enrolment-slice';
import type { Photo, ViewfinderHandle } from '../../../services/camera/camera';

export type CaptureFailure = CaptureProblem | 'camera_failed' | 'ocr_failed';

interface AcceptedCapture {
  status: 'accepted';
  side: SideReading;
  capturedTarget: CaptureTarget;
  /** Combines this side with the first one, if any. */
  reading: DocumentReading;
  isComplete: boolean;
}

export type CaptureOutcome = AcceptedCapture | { status: 'rejected'; failure: CaptureFailure };

type CaptureState = { status: 'framing' | 'reading' } | CaptureOutcome;

interface Capture {
  state: CaptureState;
  /** Held here alone, and released on a retake or when the step ends. */
  photo: Photo | null;
  takePhoto(): Promise<void>;
  discardPhoto(): void;
  acceptPhoto(): void;
}

export function useCapture(draft: Draft, viewfinder: RefObject<ViewfinderHandle | null>): Capture {
  const dispatch = useStoreDispatch();
  const { device, documentReader } = useServices();
  const today = useStoreSelector(selectToday);
  const renewedMember = useStoreSelector(selectRenewedMember);
  const [state, setState] = useState<CaptureState>({ status: 'framing' });
  const [photo, setPhoto] = useState<Photo | null>(null);

  function assessSide(side: SideReading): CaptureOutcome {
    const sides = draft.firstSide ? [draft.firstSide, side] : [side];
    const assessment = assessCapture(draft.documentType, sides);
    if (assessment.status === 'rejected') {
      return { status: 'rejected', failure: assessment.reason };
    }
    return {
      status: 'accepted',
      side,
      capturedTarget: assessment.capturedTarget,
      reading: reconcileSides(sides, draft.documentType, today),
      isComplete: assessment.status === 'complete',
    };
  }

  async function captureSide(): Promise<CaptureOutcome> {
    const capturedPhoto = await viewfinder.current?.capturePhoto().catch(() => null);
    if (!capturedPhoto) {
      return { status: 'rejected', failure: 'camera_failed' };
    }
    setPhoto(capturedPhoto);
    const side = await documentReader.readSide(capturedPhoto).catch(() => null);
    return side ? assessSide(side) : { status: 'rejected', failure: 'ocr_failed' };
  }

  async function takePhoto(): Promise<void> {
    setState({ status: 'reading' });
    const outcome = await captureSide();
    setState(outcome);
    if (outcome.status === 'accepted') {
      device.vibrate();
    }
  }

  function discardPhoto(): void {
    setPhoto(null);
    setState({ status: 'framing' });
  }

  function acceptPhoto(): void {
    if (state.status !== 'accepted') {
      return;
    }
    const { isComplete, reading, side } = state;
    if (!isComplete) {
      dispatch(draftChanged({ step: 'second_photo', firstSide: side }));
      return;
    }
    const readValues = buildFormValues(reading.fields, reading.documentType);
    const values = renewedMember ? mergeStoredValues(readValues, renewedMember) : readValues;
    dispatch(draftChanged({ step: 'review', review: { reading, values } }));
  }

  return { state, photo, takePhoto, discardPhoto, acceptPhoto };
}
