export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { small: 6, card: 10, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 54;
export const INPUT_HEIGHT = 50;

/** Text follows the system's size up to this factor. */
export const MAX_FONT_SCALE = 2;
