import { fromByteArray } from 'base64-js';
import type { Image } from 'react-native-nitro-image';
import type { CameraPhotoOutput, Size } from 'react-native-vision-camera';
import type { Photo } from './camera';

/** About 16 pixels per millimetre of a card that fills the frame. */
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 90;

interface NativeResource {
  dispose(): void;
}

/** The side, in pixels of `image`, of the largest square that a view in `cover` mode shows. */
function getVisibleSide(image: Size, viewSize: Size): number {
  const pixelsPerPoint = Math.min(image.width / viewSize.width, image.height / viewSize.height);
  return Math.round(Math.min(viewSize.width, viewSize.height) * pixelsPerPoint);
}

/** Runs at scale 1 too: on iOS only a resize applies the orientation to the pixels. */
function resizeUpright(image: Image, viewSize: Size): Promise<Image> {
  const scale = Math.min(1, MAX_SIDE_PIXELS / getVisibleSide(image, viewSize));
  return image.resizeAsync(Math.round(image.width * scale), Math.round(image.height * scale));
}

function cropVisibleSquare(image: Image, viewSize: Size): Promise<Image> {
  const side = getVisibleSide(image, viewSize);
  const left = Math.floor((image.width - side) / 2);
  const top = Math.floor((image.height - side) / 2);
  return image.cropAsync(left, top, left + side, top + side);
}

/**
 * Takes a photo in memory and keeps the square at the centre of the view. The sensor covers more
 * than the view shows, and the text of a nearby document must not be read.
 */
export async function captureVisibleSquare(
  photoOutput: CameraPhotoOutput,
  viewSize: Size,
): Promise<Photo> {
  const resources: NativeResource[] = [];

  function trackResource<Resource extends NativeResource>(resource: Resource): Resource {
    resources.push(resource);
    return resource;
  }

  try {
    const photo = trackResource(
      await photoOutput.capturePhoto({ flashMode: 'off', enableShutterSound: false }, {}),
    );
    const fullImage = trackResource(await photo.toImageAsync());
    const uprightImage = trackResource(await resizeUpright(fullImage, viewSize));
    const squareImage = trackResource(await cropVisibleSquare(uprightImage, viewSize));
    const { buffer } = await squareImage.toEncodedImageDataAsync('jpg', JPEG_QUALITY);
    return { dataUri: `data:image/jpeg;base64,${fromByteArray(new Uint8Array(buffer))}` };
  } finally {
    // On Android a same-size result shares its source's bitmap, so none is disposed of earlier.
    resources.forEach(resource => resource.dispose());
  }
}
