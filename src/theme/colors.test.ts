import { DARK_COLORS, DARK_TONES, LIGHT_COLORS, LIGHT_TONES } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textSecondary', 'textPlaceholder', 'primary', 'danger', 'success'];
const SURFACES = ['background', 'surface', 'surfaceMuted', 'surfaceSelected'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface])),
  ['textSecondary', 'track'],
  ['text', 'trackSelected'],
];

describe.each([
  ['light', LIGHT_COLORS, LIGHT_TONES],
  ['dark', DARK_COLORS, DARK_TONES],
])('the %s scheme', (_scheme, colors, tones) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of 4.5', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(tones))('gives the %s tone a contrast of 4.5', (_name, tone) => {
    expect(getContrastRatio(tone.foreground, tone.background)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'surface'])('gives control outlines on %s a contrast of 3', surface => {
    expect(getContrastRatio(colors.control, colors[surface])).toBeGreaterThanOrEqual(3);
  });
});
