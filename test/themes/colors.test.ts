import { type ColorName, DARK_COLORS, LIGHT_COLORS } from '../../src/themes/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TONES: ColorName[] = ['success', 'warning', 'error'];
const TONE_BACKGROUNDS: ColorName[] = ['successBackground', 'warningBackground', 'errorBackground'];
const SURFACES: ColorName[] = ['background', 'surface', 'inputBackground', 'barBackground'];

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));
}

const TEXT_PAIRS: ColorName[][] = [
  ...combineColors(['text', 'textSecondary', ...TONES], SURFACES),
  ...combineColors(['text', 'textSecondary'], ['controlBackground', ...TONE_BACKGROUNDS]),
  ...TONES.map((tone, index) => [tone, TONE_BACKGROUNDS[index]]),
  ['onPrimary', 'primary'],
  ['onBadge', 'badge'],
  ['ink', 'paper'],
];

const GRAPHIC_PAIRS: ColorName[][] = [
  ...combineColors(['checkbox'], SURFACES),
  ['inkSecondary', 'paper'],
];

/** The formulas are those of WCAG 2.2, for `#RRGGBB` colours. */
function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('the %s theme meets WCAG AA', (_, colors) => {
  it.each(TEXT_PAIRS)('for text in %s on %s', (foreground, background) => {
    const contrast = computeContrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(GRAPHIC_PAIRS)('for a graphic in %s on %s', (foreground, background) => {
    const contrast = computeContrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  it('for the white tick of a checkbox', () => {
    const contrast = computeContrast('#FFFFFF', colors.checkbox);

    expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
