/** One line of recognised text. `box` is axis-aligned, in pixels from the photo's top left. */
export interface OcrLine {
  text: string;
  box: { x: number; y: number; width: number; height: number };
}
