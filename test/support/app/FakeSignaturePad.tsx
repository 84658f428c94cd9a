import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import type { SignaturePadProps } from '../../../src/services/signature/signature-pad';

export const SIGNATURE_PNG = 'U0lHTkFUVVJF';

export function FakeSignaturePad({ onChange, onStrokeEnd, onStrokeStart }: SignaturePadProps) {
  function endStroke() {
    onStrokeEnd();
    onChange(SIGNATURE_PNG);
  }

  return <View testID="signature-pad" onTouchStart={onStrokeStart} onTouchEnd={endStroke} />;
}

export function getSignaturePad() {
  return screen.getByTestId('signature-pad');
}

export async function drawSignature() {
  await fireEvent(getSignaturePad(), 'touchStart');
  await fireEvent(getSignaturePad(), 'touchEnd');
}
