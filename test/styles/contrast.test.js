import {DARK_COLORS, LIGHT_COLORS} from '../../styles/colors';

// Each text colour, with the surfaces on which it appears.
const SURFACES_BY_TEXT = {
  text: ['background', 'surface', 'inset', 'tonal'],
  textMuted: ['background', 'surface'],
  primaryText: ['background', 'surface', 'tonal', 'selectedSegment'],
  placeholder: ['surface'],
  warning: ['surface', 'warningSurface'],
  danger: ['surface', 'dangerSurface'],
  onPrimary: ['primary'],
  onDanger: ['danger'],
  onToast: ['toast'],
  toastAction: ['toast'],
  onSummary: ['summary', 'summaryRaised', 'summaryPattern'],
  onSummaryMuted: ['summary', 'summaryPattern'],
  accent: ['summary', 'summaryPattern'],
  onAccent: ['accent'],
};
const PAIRS = Object.entries(SURFACES_BY_TEXT).flatMap(([text, surfaces]) =>
  surfaces.map(surface => [text, surface]),
);

/** WCAG 2 relative luminance of `#rrggbb`. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  test.each(PAIRS)(
    'has a contrast of at least 4.5 for %s on %s',
    (text, surface) => {
      const luminances = [colors[text], colors[surface]].map(getLuminance);
      expect(
        (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
