export const GUTTER = 20;
export const TOUCH_TARGET = 44;
export const FIELD_MIN_HEIGHT = 56;
export const COLUMN_WIDTH = 520;
export const TAB_BAR = { height: 70, inset: 15 };

export const radii = { small: 8, control: 12, card: 16, sheet: 24, round: 999 };

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const face = (fontFamily, fontSize, lineHeight, more) => ({
  fontFamily,
  fontSize,
  lineHeight,
  ...more,
});

export const textVariants = {
  title: face(fonts.bold, 28, 34, { letterSpacing: -0.5 }),
  figure: face(fonts.bold, 22, 28, { letterSpacing: -0.3 }),
  heading: face(fonts.semibold, 18, 24),
  strong: face(fonts.semibold, 16, 22),
  body: face(fonts.regular, 16, 23),
  label: face(fonts.medium, 14, 20),
  small: face(fonts.regular, 14, 20),
  caption: face(fonts.regular, 12, 16),
  overline: face(fonts.semibold, 11, 16, { letterSpacing: 0.6, textTransform: 'uppercase' }),
};
