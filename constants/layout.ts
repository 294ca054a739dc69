export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { card: 12, sheet: 20, pill: 999 };
export const CONTROL_HEIGHT = { touchTarget: 44, input: 48, button: 50 };
export const CARD_SHADOW = '0 1px 3px rgba(16, 24, 40, 0.08)';
