import { fromByteArray } from 'base64-js';
import type { Image } from 'react-native-nitro-image';
import type { CameraPhotoOutput, Size } from 'react-native-vision-camera';
import type { Photo } from './camera';

/** About 16 pixels per millimetre of a card that fills the frame. */
const MAX_SHORT_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 90;

interface NativeResource {
  dispose(): void;
}

/** The size, in pixels of `image`, of the area that a view in `cover` mode shows. */
function getVisibleSize(image: Size, viewSize: Size): Size {
  const pixelsPerPoint = Math.min(image.width / viewSize.width, image.height / viewSize.height);
  return {
    width: Math.round(viewSize.width * pixelsPerPoint),
    height: Math.round(viewSize.height * pixelsPerPoint),
  };
}

/** Runs at scale 1 too: on iOS only a resize applies the orientation to the pixels. */
function resizeUpright(image: Image, viewSize: Size): Promise<Image> {
  const { width, height } = getVisibleSize(image, viewSize);
  const scale = Math.min(1, MAX_SHORT_SIDE_PIXELS / Math.min(width, height));
  return image.resizeAsync(Math.round(image.width * scale), Math.round(image.height * scale));
}

function cropVisibleArea(image: Image, viewSize: Size): Promise<Image> {
  const { width, height } = getVisibleSize(image, viewSize);
  const left = Math.floor((image.width - width) / 2);
  const top = Math.floor((image.height - height) / 2);
  return image.cropAsync(left, top, left + width, top + height);
}

/**
 * Takes a photo in memory and keeps the area that the view shows. The sensor covers more, and the
 * text of a nearby document must not be read.
 */
export async function captureVisibleArea(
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
    const visibleImage = trackResource(await cropVisibleArea(uprightImage, viewSize));
    const { buffer } = await visibleImage.toEncodedImageDataAsync('jpg', JPEG_QUALITY);
    return { dataUri: `data:image/jpeg;base64,${fromByteArray(new Uint8Array(buffer))}` };
  } finally {
    // On Android a same-size result shares its source's bitmap, so none is disposed of earlier.
    resources.forEach(resource => resource.dispose());
  }
}
