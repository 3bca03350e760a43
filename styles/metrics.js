export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};
export const RADIUS = {control: 10, card: 14, round: 999};
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 600;
