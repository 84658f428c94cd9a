import { type ChangeEvent, type ReactElement, useState } from 'react';
import { createCanvasContext, encodeJpeg } from '../canvas';
import { updatePreviewState } from '../preview-state';
import { usePreviewState } from '../use-preview-state';

/** Keeps the data URI within the quota of sessionStorage. */
const MAX_EDGE_PIXELS = 2000;

async function readImageFile(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const context = createCanvasContext(bitmap.width * scale, bitmap.height * scale);
  context.drawImage(bitmap, 0, 0, context.canvas.width, context.canvas.height);
  return encodeJpeg(context.canvas);
}

export function ImageFileControl(): ReactElement {
  const { imageFile } = usePreviewState();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleChange(event: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = event.target.files?.[0];
    if (file === undefined) {
      return;
    }
    try {
      updatePreviewState({ imageFile: { name: file.name, dataUri: await readImageFile(file) } });
      setErrorMessage(null);
    } catch {
      setErrorMessage(`${file.name} could not be opened. Choose a JPEG, PNG or WebP image.`);
    }
  }

  if (imageFile !== null) {
    return (
      <div className="row">
        Showing {imageFile.name}
        <button onClick={() => updatePreviewState({ imageFile: null })}>Remove</button>
      </div>
    );
  }
  return (
    <>
      <label className="row">
        Image file
        <input type="file" accept="image/*" onChange={handleChange} />
      </label>
      {errorMessage !== null && <p role="alert">{errorMessage}</p>}
    </>
  );
}
