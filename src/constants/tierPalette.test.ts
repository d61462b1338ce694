import {processColor} from 'react-native';
import {DARK_THEME, LIGHT_THEME} from './theme';
import {TIER_PALETTE} from './tierPalette';
import {getTierColors} from './tierStyle';

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const argbBytes = Buffer.from(
    Number(processColor(color)).toString(16),
    'hex',
  );
  const [, red, green, blue] = [...argbBytes]
    .map(byte => byte / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_name, theme) => {
  test.each(TIER_PALETTE)(
    'a $name badge has a contrast of 4.5:1',
    ({color}) => {
      const {foreground, background} = getTierColors(color, theme);

      expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );

  test.each(TIER_PALETTE)('a $name icon has a contrast of 3:1', ({color}) => {
    expect(
      getContrastRatio(color, theme.colors.surface),
    ).toBeGreaterThanOrEqual(3);
  });
});
