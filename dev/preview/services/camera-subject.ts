import type { CaptureTarget } from '../../../src/domain/document';
import { getCaptureTargets, getPhotoFileName } from '../../specimens/specimens';
import type { PreviewControls } from '../preview-state';

/** Returns the file name of the specimen photo that the camera sees when asked for `target`. */
export function selectSpecimenPhoto(
  { specimen, cameraSide }: Pick<PreviewControls, 'specimen' | 'cameraSide'>,
  target: CaptureTarget,
): string {
  const defaultSpecimenId = target === 'passport_page' ? 'expired_passport' : 'valid_card';
  const specimenId = specimen === 'automatic' ? defaultSpecimenId : specimen;
  const isBack = cameraSide === 'requested' ? target === 'card_back' : cameraSide === 'back';
  const [front, back = front] = getCaptureTargets(specimenId);
  return getPhotoFileName(specimenId, isBack ? back : front);
}
