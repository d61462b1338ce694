import type {TextStyle} from 'react-native';

/** PostScript names of the bundled files. Android cannot select them by weight. */
export const FONTS = {
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
};

export const MAX_FONT_SCALE = 1.6;

export const TEXT_VARIANTS = {
  display: {
    fontFamily: FONTS.extraBold,
    fontSize: 44,
    lineHeight: 52,
    letterSpacing: -1,
  },
  headline: {
    fontFamily: FONTS.extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: FONTS.extraBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  heading: {fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24},
  body: {fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22},
  bodyBold: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22},
  small: {fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20},
  smallBold: {fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16},
  captionBold: {fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
