import { StyleSheet, type TextStyle } from 'react-native';

/** PostScript names, which are also the file names in assets/fonts. */
export const FONT_FAMILIES = {
  headingBold: 'Vollkorn-Bold',
  headingExtraBold: 'Vollkorn-ExtraBold',
  regular: 'Onest-Regular',
  medium: 'Onest-Medium',
  semiBold: 'Onest-SemiBold',
  bold: 'Onest-Bold',
} as const;

const { headingBold, headingExtraBold, regular, medium, semiBold, bold } = FONT_FAMILIES;

/** Vollkorn defaults to old-style digits. */
const liningDigits: TextStyle = { fontVariant: ['lining-nums'] };
const tabularDigits: TextStyle = { fontVariant: ['tabular-nums'] };

/** Line heights are at least 1.25 so that Й, Қ and Ң are not clipped. */
export const TEXT_STYLES = StyleSheet.create({
  statistic: { fontFamily: headingExtraBold, fontSize: 42, lineHeight: 53, ...liningDigits },
  display: { fontFamily: headingExtraBold, fontSize: 28, lineHeight: 36, ...liningDigits },
  headline: { fontFamily: headingBold, fontSize: 24, lineHeight: 30, ...liningDigits },
  title: { fontFamily: headingBold, fontSize: 20, lineHeight: 26, ...liningDigits },
  subtitle: { fontFamily: headingBold, fontSize: 18, lineHeight: 23, ...liningDigits },
  button: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  row: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: regular, fontSize: 16 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  footnote: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
  countdown: { fontFamily: bold, fontSize: 15, lineHeight: 20, ...tabularDigits },
  number: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  numberLarge: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  numberDisplay: { fontFamily: bold, fontSize: 40, lineHeight: 50, ...tabularDigits },
});

export type TextVariant = keyof typeof TEXT_STYLES;
