import { screen } from '@testing-library/react-native';
import { PHOTO_BASE64 } from '../../support/app/fake-camera';
import type { FakeServices } from '../../support/app/fake-services';
import {
  captureSide,
  openCamera,
  openReview,
  renderCamera,
  renderReview,
} from '../../support/app/flows';
import { pressButton, pressControl, runAndFlush } from '../../support/app/interactions';
import { getButton, queryButton, queryHeading } from '../../support/app/queries';
import { renderSignedInApp } from '../../support/app/render-app';
import {
  BLANK_SIDE,
  buildCardSides,
  buildPassportSide,
} from '../../support/documents/side-readings';

const [FRONT, BACK] = buildCardSides();

describe('the torch', () => {
  it('follows its switch', async () => {
    const { camera } = await renderCamera();

    await pressControl('switch', 'Torch');

    expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
    expect(camera.isTorchOn).toBe(true);
  });

  it('stays on for the second side', async () => {
    const { camera } = await renderCamera();
    await pressControl('switch', 'Torch');

    await captureSide();

    expect(camera.isTorchOn).toBe(true);
  });

  it('has no switch when the camera has none', async () => {
    const { camera } = await renderSignedInApp();
    camera.hasTorch = false;

    await openCamera();

    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('a photo', () => {
  it('makes the shutter busy while it is read', async () => {
    const { documentReader } = await renderCamera();
    jest.spyOn(documentReader, 'readSide').mockReturnValue(new Promise(() => {}));

    await pressButton('Take the photo');

    expect(getButton('Take the photo')).toBeBusy();
  });

  it('is shown with what was read', async () => {
    await renderCamera();

    await pressButton('Take the photo');

    expect(screen.getByLabelText('Photo of the document').props.source.uri).toContain(PHOTO_BASE64);
    expect(screen.getByText('Bianchi Giulia · 14/03/1992 · CA48213KD')).toBeOnTheScreen();
  });

  it.each([
    ['vibrates when it is accepted', FRONT, 1],
    ['does not vibrate when it is rejected', BLANK_SIDE, 0],
  ])('%s', async (_, side, vibrationCount) => {
    const { device } = await renderCamera([side]);

    await pressButton('Take the photo');

    expect(device.vibrate).toHaveBeenCalledTimes(vibrationCount);
  });

  it.each(['Retake', 'Continue'])('is released on %s', async buttonName => {
    await renderCamera();
    await pressButton('Take the photo');
    const photo = screen.getByLabelText('Photo of the document');

    await pressButton(buttonName);

    expect(photo).not.toBeOnTheScreen();
  });

  it('is replaced by its retake', async () => {
    await renderCamera([buildPassportSide({ surname: 'Russo' }), buildPassportSide()]);
    await pressButton('Take the photo');

    await pressButton('Retake');
    await captureSide();

    expect(screen.getByLabelText('Surname')).toHaveDisplayValue('Bianchi');
  });

  it('cannot proceed without document text', async () => {
    await renderCamera([BLANK_SIDE]);

    await pressButton('Take the photo');

    expect(screen.getByText('No document found')).toBeOnTheScreen();
    expect(queryButton('Continue')).toBeNull();
  });
});

describe('the order of the sides', () => {
  it('asks for the back after the front', async () => {
    await renderCamera();

    await captureSide();

    expect(queryHeading('Back of the card')).toBeOnTheScreen();
  });

  it('asks for the front when the back came first', async () => {
    await renderCamera([BACK]);

    await captureSide();

    expect(screen.getByText('Back read')).toBeOnTheScreen();
    expect(queryHeading('Front of the card')).toBeOnTheScreen();
  });

  it('does not change the result', async () => {
    await renderReview([BACK, FRONT]);

    expect(screen.getByText('All checks passed')).toBeOnTheScreen();
  });

  it('rejects the same side twice', async () => {
    await renderCamera([FRONT, FRONT]);
    await captureSide();

    await pressButton('Take the photo');

    expect(screen.getByText('This side is already read')).toBeOnTheScreen();
  });

  it('has no second step for a passport', async () => {
    await renderReview([buildPassportSide()]);

    expect(screen.getByRole('progressbar', { name: 'Step 4 of 4' })).toBeOnTheScreen();
  });

  it('accepts a passport after ID card was chosen', async () => {
    await renderCamera([buildPassportSide()]);

    await captureSide();

    expect(screen.getByRole('radio', { name: 'Passport' })).toBeChecked();
  });
});

describe.each<[string, string, (services: FakeServices) => Promise<void>]>([
  [
    'the capture',
    'The camera did not respond',
    ({ camera }) => {
      camera.capturePhoto.mockRejectedValueOnce(new Error('capturePhoto failed.'));
      return pressButton('Take the photo');
    },
  ],
  [
    'the OCR engine',
    'The photo could not be read',
    ({ documentReader }) => {
      jest.spyOn(documentReader, 'readSide').mockRejectedValueOnce(new Error('readSide failed.'));
      return pressButton('Take the photo');
    },
  ],
  [
    'the camera session',
    'The camera did not respond',
    ({ camera }) => runAndFlush(camera.emitError),
  ],
])('a failure of %s', (_, message, causeFailure) => {
  it('has its own message', async () => {
    const services = await renderCamera();

    await causeFailure(services);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('keeps the first side for a retake', async () => {
    const services = await renderCamera();
    await captureSide();
    await causeFailure(services);

    await pressButton('Retake');
    await captureSide();

    expect(screen.getByText('All checks passed')).toBeOnTheScreen();
  });
});

describe.each([
  ['the photo', PHOTO_BASE64],
  ['the address printed on the card', 'TIGLI'],
])('%s', (_, forbiddenText) => {
  it('never enters the persisted store', async () => {
    const services = await renderSignedInApp();
    const setItem = jest.spyOn(services.stateStorage, 'setItem');

    await openReview(services);
    await pressButton('Confirm member');

    const writtenText = JSON.stringify(setItem.mock.calls);
    expect(writtenText).toContain('CA48213KD');
    expect(writtenText).not.toContain(forbiddenText);
  });

  it('never enters a request', async () => {
    const { server } = await renderReview();

    await pressButton('Confirm member');

    const sentText = JSON.stringify(server.requests);
    expect(sentText).toContain('CA48213KD');
    expect(sentText).not.toContain(forbiddenText);
  });
});
