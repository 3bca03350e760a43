// `maxScale` limits the phone's font scale. Text that is already large grows less.
export const TYPE_SCALE = {
  caption: {size: 13, weight: 'regular', maxScale: 2},
  body: {size: 15, weight: 'regular', maxScale: 2},
  title: {size: 18, weight: 'bold', maxScale: 1.8},
  heading: {size: 22, weight: 'bold', maxScale: 1.6},
  figure: {size: 28, weight: 'bold', maxScale: 1.4},
  display: {size: 34, weight: 'bold', maxScale: 1.3},
  hero: {size: 52, weight: 'bold', maxScale: 1.1},
  // Tab and chart labels share a row of fixed columns.
  label: {size: 13, weight: 'semiBold', maxScale: 1.3},
};

// Each family is named by its PostScript name, which is also its file name in assets/fonts.
export const FONTS = {
  latin: {
    families: {
      regular: 'PlusJakartaSans-Regular',
      semiBold: 'PlusJakartaSans-SemiBold',
      bold: 'PlusJakartaSans-Bold',
    },
    lineHeightRatio: 1.34,
  },
  arabic: {
    families: {
      regular: 'IBMPlexSansArabic-Regular',
      semiBold: 'IBMPlexSansArabic-SemiBold',
      bold: 'IBMPlexSansArabic-Bold',
    },
    lineHeightRatio: 1.55,
  },
};
