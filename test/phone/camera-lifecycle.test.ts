import { postponeDraft, renderCamera, renderReview } from '../support/app/flows';
import { setAppState, suspendAndResumeApp } from '../support/app/phone';

it('runs the camera during capture', async () => {
  const { camera } = await renderCamera();

  expect(camera.isRunning).toBe(true);
});

it('stops the camera in the background', async () => {
  const { camera } = await renderCamera();

  await setAppState('background');

  expect(camera.isRunning).toBe(false);
});

it('restarts the camera in the foreground', async () => {
  const { camera } = await renderCamera();

  await suspendAndResumeApp();

  expect(camera.isRunning).toBe(true);
});

it('stops the camera while another screen covers it', async () => {
  const { camera, notifications } = await renderCamera();

  await notifications.emitPress();

  expect(camera.isRunning).toBe(false);
});

it('stops the camera when the flow is closed', async () => {
  const { camera } = await renderCamera();

  await postponeDraft();

  expect(camera.isRunning).toBe(false);
});

it('stops the camera in Review', async () => {
  const { camera } = await renderReview();

  expect(camera.isRunning).toBe(false);
});
