import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';
import {
  captureSide,
  renderCamera,
  renderEditedMember,
  renderSettings,
} from '../support/app/flows';
import { pressButton } from '../support/app/interactions';
import { setReducedMotion } from '../support/app/phone';
import { getSheetOverlay } from '../support/app/queries';

/** A native-driven animation leaves its start values in the rendered style. */
function listTransformValues(root: TestInstance, name: string) {
  return root
    .queryAll(({ props }) => props.style !== undefined)
    .flatMap(({ props }) => StyleSheet.flatten(props.style)?.transform ?? [])
    .flatMap(transform => transform[name] ?? []);
}

describe.each([
  { isMotionReduced: false, isAnimated: true },
  { isMotionReduced: true, isAnimated: false },
])(
  'when isMotionReduced is $isMotionReduced, isAnimated is $isAnimated',
  ({ isMotionReduced, isAnimated }) => {
    beforeEach(() => setReducedMotion(isMotionReduced));

    it('for the flip of the card', async () => {
      await renderCamera();

      await captureSide();

      expect(listTransformValues(screen.container, 'rotateY').length > 0).toBe(isAnimated);
    });

    it('for the slide of a sheet, from its first frame', async () => {
      await renderSettings();
      // On a phone, a query made from here on would be answered after the first frame.
      jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockReturnValue(new Promise(() => {}));

      await pressButton('Sign out');

      expect(listTransformValues(getSheetOverlay(), 'translateY')[0] > 0).toBe(isAnimated);
    });

    it("for the scale of a toast's icon", async () => {
      await renderEditedMember();

      await pressButton('Save');

      expect(listTransformValues(screen.getByRole('alert'), 'scale')[0] < 1).toBe(isAnimated);
    });

    it('for the pulse of a loading state', async () => {
      const createLoop = jest.spyOn(Animated, 'loop');
      const { billing } = await renderSettings();
      billing.getProducts.mockReturnValue(new Promise(() => {}));
      createLoop.mockClear();

      await pressButton(/^Plan/);

      expect(createLoop.mock.calls.length > 0).toBe(isAnimated);
    });
  },
);
