export const SPACING = {gutter: 20, gap: 12, cardPadding: 16};

export const RADII = {
  badge: 8,
  control: 14,
  field: 16,
  button: 18,
  card: 20,
  cover: 24,
  sheet: 32,
  round: 999,
};

export const SIZES = {
  button: 56,
  field: 52,
  row: 68,
  touchTarget: 44,
  icon: 20,
};

/** Centres content at a readable width on tablets. */
export const READABLE_WIDTH = {
  width: '100%',
  maxWidth: 560,
  alignSelf: 'center',
} as const;

/** The padding and spacing of a screen's scrolling content. */
export const CONTENT_STYLE = {
  ...READABLE_WIDTH,
  paddingHorizontal: SPACING.gutter,
  paddingBottom: SPACING.gutter,
  gap: SPACING.gap,
} as const;
