export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const RADIUS = {control: 12, sheet: 20};

export const SIZES = {
  target: 44,
  row: 52,
  icon: 22,
  smallIcon: 18,
  badge: 24,
  // Keeps rows and forms readable on a tablet.
  maxContentWidth: 600,
};

export const OPACITY = {pressed: 0.7, disabled: 0.35};

export const SHADOWS = {
  low: '0 1px 3px rgba(17, 24, 39, 0.22)',
  high: '0 6px 20px rgba(17, 24, 39, 0.28)',
};
