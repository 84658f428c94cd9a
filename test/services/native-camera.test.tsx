import { act, render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { Camera, useCameraDevices, VisionCamera } from 'react-native-vision-camera';
import { nativeCamera } from '../../src/services/camera/native-camera';
import { captureVisibleArea } from '../../src/services/camera/native-photo-capture';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  useCameraDevices: jest.fn(),
  usePhotoOutput: () => 'photoOutput',
  VisionCamera: {},
}));
jest.mock('../../src/services/camera/native-photo-capture');

const WIDE_DEVICE = { position: 'back', type: 'wide-angle', zoomLensSwitchFactors: [] };
const IOS_DUAL_DEVICE = { position: 'back', type: 'dual-wide', zoomLensSwitchFactors: [2] };
const ANDROID_DUAL_DEVICE = { ...IOS_DUAL_DEVICE, zoomLensSwitchFactors: [] };

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

function emitCameraEvent(callbackName, event) {
  return act(async () => getCameraProps()[callbackName](event));
}

async function renderViewfinder({ devices = [WIDE_DEVICE], hasTorch = true, ...overrides } = {}) {
  const controller = { device: { hasTorch }, setTorchMode: jest.fn().mockResolvedValue() };
  useCameraDevices.mockReturnValue(devices);
  Camera.mockImplementation(function MockCamera({ ref }) {
    useImperativeHandle(ref, () => ({ controller }));
    return null;
  });
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn(), ...overrides };
  await render(
    <nativeCamera.Viewfinder target="card_front" isActive isTorchOn={false} {...props} />,
  );
  return { ...props, controller };
}

it.each([
  ['authorized', true],
  ['not-determined', false],
  ['denied', false],
  ['restricted', false],
])('maps the permission status %s to %s', (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(nativeCamera.hasPermission()).toBe(expected);
});

it('opens the wide lens of a device that can switch to macro', async () => {
  await renderViewfinder({ devices: [WIDE_DEVICE, IOS_DUAL_DEVICE] });

  expect(getCameraProps()).toMatchObject({ device: IOS_DUAL_DEVICE, zoom: 2 });
});

it('opens the default back camera when no device reports switch factors', async () => {
  await renderViewfinder({ devices: [WIDE_DEVICE, ANDROID_DUAL_DEVICE] });

  expect(getCameraProps()).toMatchObject({ device: 'back', zoom: undefined });
});

it('stops the camera while inactive', async () => {
  await renderViewfinder({ isActive: false });

  expect(getCameraProps().isActive).toBe(false);
});

it.each([true, false])('reports hasTorch=%s when the session starts', async hasTorch => {
  const { onReady } = await renderViewfinder({ hasTorch });

  await emitCameraEvent('onStarted');

  expect(onReady).toHaveBeenCalledWith({ hasTorch });
});

it('reports an error of the session', async () => {
  const { onError } = await renderViewfinder({ devices: [] });

  await emitCameraEvent('onError', new Error('No CameraDevice exists at position "back"!'));

  expect(onError).toHaveBeenCalledTimes(1);
});

it('captures with the measured size of the view', async () => {
  const { ref } = await renderViewfinder();
  const layout = { width: 360, height: 640 };
  await emitCameraEvent('onLayout', { nativeEvent: { layout } });

  await ref.current.capturePhoto();

  expect(captureVisibleArea).toHaveBeenCalledWith('photoOutput', layout);
});

describe('the torch', () => {
  it('is not set before the session starts', async () => {
    const { controller } = await renderViewfinder({ isTorchOn: true });

    expect(controller.setTorchMode).not.toHaveBeenCalled();
  });

  it('is set again each time the session starts', async () => {
    const { controller } = await renderViewfinder({ isTorchOn: true });

    await emitCameraEvent('onStarted');
    await emitCameraEvent('onStopped');
    await emitCameraEvent('onStarted');

    expect(controller.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
  });

  it('is not set on a device without one', async () => {
    const { controller } = await renderViewfinder({ hasTorch: false });

    await emitCameraEvent('onStarted');

    expect(controller.setTorchMode).not.toHaveBeenCalled();
  });

  it('does not report its failure as an error of the session', async () => {
    const { controller, onError } = await renderViewfinder({ isTorchOn: true });
    controller.setTorchMode.mockRejectedValue(new Error('Camera is not active.'));

    await emitCameraEvent('onStarted');

    expect(onError).not.toHaveBeenCalled();
  });
});
