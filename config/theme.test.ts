import { darkTheme, lightTheme } from './theme';

const TONES = ['primary', 'figure', 'neutral', 'success', 'warning', 'error', 'info'];

const TEXT_PAIRS = [
  ...['text', 'textSecondary', ...TONES].flatMap((text) => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ...TONES.map((tone) => [tone, `${tone}Fill`]),
  ['textSecondary', 'figureFill'],
  ['onBrand', 'brand'],
  ['onHeader', 'header'],
  ['onPrimary', 'primary'],
  ['onFigure', 'figure'],
  ['onHero', 'hero'],
  ['onHeroSecondary', 'hero'],
  ['heroAccent', 'hero'],
  ['onInverse', 'inverse'],
  ['heroAccent', 'inverse'],
  ['onMedia', 'media'],
];

// The formulas are those of WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  it.each(TEXT_PAIRS)('gives %s text on %s a contrast of at least 4.5', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it('gives an input outline a contrast of at least 3', () => {
    expect(calculateContrast(colors.inputOutline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
