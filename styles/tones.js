/** The colour keys of a notice or badge. */
export const TONES = {
  info: {surface: 'tonal', content: 'primaryText'},
  warning: {surface: 'warningSurface', content: 'warning'},
  danger: {surface: 'dangerSurface', content: 'danger'},
};
