import type { OcrLine } from '../../../src/domain/document-parser/ocr-line';

/** Returns the axis-aligned boxes that OCR reports when the document is rotated by `degrees`. */
export function rotatePhoto(lines: OcrLine[], degrees: number): OcrLine[] {
  const radians = (degrees * Math.PI) / 180;
  return lines.map(({ text, box: { x, y, width, height } }) => {
    const corners = [x, x + width].flatMap(left => [y, y + height].map(top => [left, top]));
    const xs = corners.map(([left, top]) => left * Math.cos(radians) - top * Math.sin(radians));
    const ys = corners.map(([left, top]) => left * Math.sin(radians) + top * Math.cos(radians));
    const origin = { x: Math.min(...xs), y: Math.min(...ys) };
    return {
      text,
      box: { ...origin, width: Math.max(...xs) - origin.x, height: Math.max(...ys) - origin.y },
    };
  });
}

/** Replaces `searchValue` in the first line that contains it. */
export function replaceText(
  lines: OcrLine[],
  searchValue: string | RegExp,
  replacement: string,
): OcrLine[] {
  const target = lines.find(({ text }) => text.replace(searchValue, replacement) !== text);
  if (!target) {
    throw new Error(`No line contains searchValue ${searchValue}.`);
  }
  return lines.map(line =>
    line === target ? { ...line, text: line.text.replace(searchValue, replacement) } : line,
  );
}

/** Splits `line` in two at `index`, and drops the next `droppedCount` characters. */
export function splitLine({ text, box }: OcrLine, index: number, droppedCount = 0): OcrLine[] {
  const characterWidth = box.width / text.length;
  return [
    [0, index],
    [index + droppedCount, text.length],
  ].map(([start, end]) => ({
    text: text.slice(start, end),
    box: { ...box, x: box.x + start * characterWidth, width: (end - start) * characterWidth },
  }));
}
