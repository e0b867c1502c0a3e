/** Each weight is a separate family, because Android does not map `fontWeight` to loaded files. */
export const fontFamilies = {
  regular: 'NotoSansBengali-Regular',
  medium: 'NotoSansBengali-Medium',
  semiBold: 'NotoSansBengali-SemiBold',
} as const;

const { regular, medium, semiBold } = fontFamilies;

/** Line heights are at least 1.375 em so that Bangla's upper and lower marks are not clipped. */
export const typography = {
  amount: { fontFamily: medium, fontSize: 32, lineHeight: 44 },
  figure: { fontFamily: medium, fontSize: 24, lineHeight: 34 },
  tabTitle: { fontFamily: medium, fontSize: 20, lineHeight: 30 },
  heading: { fontFamily: medium, fontSize: 18, lineHeight: 27 },
  pushedTitle: { fontFamily: medium, fontSize: 17, lineHeight: 25 },
  cardTitle: { fontFamily: medium, fontSize: 16, lineHeight: 24 },
  button: { fontFamily: semiBold, fontSize: 16, lineHeight: 24 },
  input: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  section: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  row: { fontFamily: medium, fontSize: 14, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: medium, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 18 },
  badge: { fontFamily: medium, fontSize: 12, lineHeight: 18 },
} as const;

/** The font's deep descent sets glyphs this far above the centre of their line. */
export const BASELINE_OFFSET_EM = 0.08;

export type TextVariant = keyof typeof typography;
