import { screen } from '@testing-library/react-native';
import { openCamera } from '../../support/app/flows';
import { pressButton } from '../../support/app/interactions';
import { suspendAndResumeApp } from '../../support/app/phone';
import { getButton, queryHeading } from '../../support/app/queries';
import { renderSignedInApp } from '../../support/app/render-app';

describe('the camera permission', () => {
  async function openCameraWithAnswer(isGranted: boolean) {
    const services = await renderSignedInApp();
    services.camera.hasPermission.mockReturnValue(false);
    services.camera.requestPermission.mockResolvedValue(isGranted);
    await openCamera();
    return services;
  }

  it('starts the camera when it is granted', async () => {
    const { camera } = await openCameraWithAnswer(true);

    expect(camera.isRunning).toBe(true);
  });

  it('leaves no way to type the details when it is denied', async () => {
    await openCameraWithAnswer(false);

    expect(screen.getAllByRole('button')).toEqual(
      ['Back', 'Close', 'Open settings'].map(getButton),
    );
  });

  it('leads to the system settings when it is denied', async () => {
    const { device } = await openCameraWithAnswer(false);

    await pressButton('Open settings');

    expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('is read again on return from the system settings', async () => {
    const { camera } = await openCameraWithAnswer(false);
    camera.hasPermission.mockReturnValue(true);

    await suspendAndResumeApp();

    expect(camera.isRunning).toBe(true);
  });

  it('is not requested again on return to the foreground', async () => {
    const { camera } = await openCameraWithAnswer(false);

    await suspendAndResumeApp();

    expect(camera.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('counts as denied when the request fails', async () => {
    const { camera } = await renderSignedInApp();
    camera.hasPermission.mockReturnValue(false);
    camera.requestPermission.mockRejectedValue(new Error('No current activity.'));

    await openCamera();

    expect(queryHeading('The camera is off')).toBeOnTheScreen();
  });
});
