import { palettes, type ColorName } from './palette';

const MINIMUM_TEXT_CONTRAST = 4.5;

/** The relative luminance of WCAG 2.2. */
function getLuminance(hexColor: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PLAIN_BACKGROUNDS: ColorName[] = ['background', 'surface', 'sheetBackground'];

const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['text', [...PLAIN_BACKGROUNDS, 'selectedSegment', 'accentTint']],
  ['textMuted', [...PLAIN_BACKGROUNDS, 'accentTint']],
  ['accent', [...PLAIN_BACKGROUNDS, 'accentTint']],
  ['success', [...PLAIN_BACKGROUNDS, 'successTint']],
  ['warning', [...PLAIN_BACKGROUNDS, 'warningTint']],
  ['danger', [...PLAIN_BACKGROUNDS, 'dangerTint']],
  ['onAccent', ['accent', 'danger']],
];

describe.each(Object.entries(palettes))('the %s palette', (_colorScheme, palette) => {
  it.each(BACKGROUNDS_BY_TEXT_COLOR)(
    'gives %s a contrast of 4.5 on its backgrounds',
    (textColor, backgrounds) => {
      const ratios = backgrounds.map(background => getContrastRatio(palette[textColor], palette[background]));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
    },
  );
});
