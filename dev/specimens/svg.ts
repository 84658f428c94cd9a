import type { Sex } from '../../src/domain/document';

/** The width of every specimen photo, in pixels. */
export const PHOTO_WIDTH = 1600;

const TEXT_STYLES = {
  title: 'font: 54px NotoSans-Bold; fill: #1b2f6b',
  subtitle: 'font: 38px NotoSans-Medium; fill: #1b2f6b',
  label: 'font: 27px NotoSans-Medium; fill: #222',
  value: 'font: 38px NotoSans-Medium; word-spacing: 12px; font-kerning: none',
  number: 'font: 54px NotoSans-Medium',
  stamp: 'font: 60px NotoSans-Bold; fill: #b3124f',
};

export function drawText(
  x: number,
  y: number,
  style: keyof typeof TEXT_STYLES,
  text: string,
): string {
  return `<text x="${x}" y="${y}" style="${TEXT_STYLES[style]}">${text}</text>`;
}

/** Draws `value` below its label. `y` is the baseline of the first label line. */
export function drawField(x: number, y: number, labelLines: string[], value: string): string {
  const labels = labelLines.map((line, index) => drawText(x, y + index * 32, 'label', line));
  return (
    labels.join('') + drawText(x, y + labelLines.length * 32 + 13, 'value', value.toUpperCase())
  );
}

export function drawMrz(y: number, fontSize: number, lines: string[]): string {
  return lines
    .map(
      (line, index) =>
        `<text x="70" y="${y + index * 82}" textLength="1460" style="font: ${fontSize}px 'OCR B'">` +
        `${line.replaceAll('<', '&lt;')}</text>`,
    )
    .join('');
}

/** Draws a 400×500 silhouette, marked as a specimen. */
export function drawPortrait(x: number, y: number, sex: Sex): string {
  const hairPath =
    sex === 'F' ? 'M82 200a118 135 0 0 1 236 0l14 150H68z' : 'M102 190c-14-170 210-170 196 0z';
  return `<g transform="translate(${x} ${y})">
    <rect width="400" height="500" rx="14" fill="#d3dcdc"/>
    <path d="${hairPath}" fill="#a3b0b2"/>
    <path d="M36 500c0-220 328-220 328 0z" fill="#adbabb"/>
    <ellipse cx="200" cy="206" rx="88" ry="106" fill="#bfcacb"/>
    <rect y="404" width="400" height="96" fill="#fbe9f0"/>
    <g text-anchor="middle">${drawText(200, 474, 'stamp', 'SPECIMEN')}</g>
  </g>`;
}

/** Returns the SVG of one side: `content` on patterned paper with rounded corners. */
export function drawPage(aspectRatio: number, colors: [string, string], content: string[]): string {
  const height = Math.round(PHOTO_WIDTH / aspectRatio);
  return `<svg width="${PHOTO_WIDTH}" height="${height}" style="border-radius: 56px; letter-spacing: 1px; word-spacing: 3px">
    <linearGradient id="paper" x2="1" y2="1">
      <stop stop-color="${colors[0]}"/><stop offset="1" stop-color="${colors[1]}"/>
    </linearGradient>
    <pattern id="waves" width="160" height="48" patternUnits="userSpaceOnUse">
      <path d="M0 9q40-16 80 0t80 0" fill="none" stroke="#fff" stroke-opacity="0.35" stroke-width="8"/>
    </pattern>
    <rect width="100%" height="100%" fill="url(#paper)"/>
    <rect width="100%" height="100%" fill="url(#waves)"/>
    ${content.join('')}
  </svg>`;
}
