import { captureVisibleArea } from '../../src/services/camera/native-photo-capture';

const PHONE_VIEW_SIZE = { width: 390, height: 844 };

/** A photo output that records each native object and can reject at `failingMethod`. */
function createPhotoOutput({ width = 3024, height = 4032, failingMethod } = {}) {
  const nativeObjects = [];

  function createMethod(methodName, getResult) {
    return jest.fn(async (...args) => {
      if (methodName === failingMethod) {
        throw new Error(`${methodName} failed.`);
      }
      return getResult(...args);
    });
  }

  function createNativeObject(members) {
    const nativeObject = { ...members, dispose: jest.fn() };
    nativeObjects.push(nativeObject);
    return nativeObject;
  }

  function createImage(imageWidth, imageHeight) {
    return createNativeObject({ width: imageWidth, height: imageHeight, ...imageMethods });
  }

  const imageMethods = {
    resizeAsync: createMethod('resizeAsync', createImage),
    cropAsync: createMethod('cropAsync', (startX, startY, endX, endY) =>
      createImage(endX - startX, endY - startY),
    ),
    toEncodedImageDataAsync: createMethod('toEncodedImageDataAsync', () => ({
      buffer: Uint8Array.of(0xff, 0xd8, 0xff).buffer,
    })),
  };
  const toImageAsync = createMethod('toImageAsync', () => createImage(width, height));
  const photoOutput = { capturePhoto: async () => createNativeObject({ toImageAsync }) };
  const getDisposalCounts = () => nativeObjects.map(({ dispose }) => dispose.mock.calls.length);
  return { photoOutput, imageMethods, getDisposalCounts };
}

it('returns the JPEG as a data URI', async () => {
  const { photoOutput } = createPhotoOutput();

  const photo = await captureVisibleArea(photoOutput, PHONE_VIEW_SIZE);

  expect(photo).toEqual({ dataUri: 'data:image/jpeg;base64,/9j/' });
});

it('crops the sides that a portrait view does not show', async () => {
  const { photoOutput, imageMethods } = createPhotoOutput({ width: 1500, height: 2000 });

  await captureVisibleArea(photoOutput, { width: 400, height: 800 });

  expect(imageMethods.cropAsync).toHaveBeenCalledWith(250, 0, 1250, 2000);
});

it('crops the top and bottom that a landscape view does not show', async () => {
  const { photoOutput, imageMethods } = createPhotoOutput({ width: 2000, height: 1500 });

  await captureVisibleArea(photoOutput, { width: 800, height: 400 });

  expect(imageMethods.cropAsync).toHaveBeenCalledWith(0, 250, 2000, 1250);
});

it('limits the short side to 1600 pixels', async () => {
  const { photoOutput, imageMethods } = createPhotoOutput();

  await captureVisibleArea(photoOutput, PHONE_VIEW_SIZE);

  const [encodedImage] = imageMethods.toEncodedImageDataAsync.mock.contexts;
  expect(encodedImage.width).toBe(1600);
});

it('resizes a small photo to its own size, which applies its orientation', async () => {
  const { photoOutput, imageMethods } = createPhotoOutput({ width: 960, height: 1280 });

  await captureVisibleArea(photoOutput, PHONE_VIEW_SIZE);

  expect(imageMethods.resizeAsync).toHaveBeenCalledWith(960, 1280);
});

it('disposes of every native object', async () => {
  const { photoOutput, getDisposalCounts } = createPhotoOutput();

  await captureVisibleArea(photoOutput, PHONE_VIEW_SIZE);

  expect(getDisposalCounts()).toEqual([1, 1, 1, 1]);
});

it.each([
  ['toImageAsync', [1]],
  ['resizeAsync', [1, 1]],
  ['cropAsync', [1, 1, 1]],
  ['toEncodedImageDataAsync', [1, 1, 1, 1]],
])('disposes of every native object when %s fails', async (failingMethod, expectedCounts) => {
  const { photoOutput, getDisposalCounts } = createPhotoOutput({ failingMethod });

  await expect(captureVisibleArea(photoOutput, PHONE_VIEW_SIZE)).rejects.toThrow(failingMethod);

  expect(getDisposalCounts()).toEqual(expectedCounts);
});
