import { COLORS } from '../../constants/colors';

const TONES = ['accent', 'success', 'warning', 'error'];
const SURFACES = ['screen', 'card', 'inset'];
const TEXT_TOKENS = ['text', 'textSecondary', ...TONES.map((tone) => `${tone}Text`)];

const TEXT_PAIRS = [
  ...TEXT_TOKENS.flatMap((token) => SURFACES.map((surface) => [token, surface])),
  ...TONES.map((tone) => [`${tone}Text`, `${tone}Soft`]),
  ['onAccent', 'accent'],
  ['screen', 'text'],
];

const CONTROL_PAIRS = ['accent', 'overtime', 'controlBorder'].flatMap((token) => [
  [token, 'screen'],
  [token, 'card'],
]);

/** The relative luminance of a '#RRGGBB' colour, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hexDigits) => {
    const channel = parseInt(hexDigits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const [darker, lighter] = colors.map(getLuminance).sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

test('the contrast formula gives the published ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

test('both themes define the same tokens', () => {
  expect(Object.keys(COLORS.dark)).toEqual(Object.keys(COLORS.light));
});

describe.each(Object.entries(COLORS))('%s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s reaches 4.5:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(CONTROL_PAIRS)('%s on %s reaches 3:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
