import { palettes, type ColorName } from './palette';

function luminance(hex: string): number {
  const [red, green, blue] = hex.match(/\w\w/g)!.map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const grounds: ColorName[] = ['page', 'surface', 'sunken', 'primary-soft'];
const textOn: Partial<Record<ColorName, ColorName[]>> = {
  ink: [...grounds, 'primary-tint'],
  muted: [...grounds, 'primary-tint'],
  hint: grounds,
  link: [...grounds, 'primary-tint'],
  success: [...grounds, 'success-soft'],
  warning: [...grounds, 'warning-soft'],
  caution: [...grounds, 'caution-soft'],
  danger: [...grounds, 'danger-soft'],
  'on-primary': ['primary', 'alert'],
};

test.each(Object.entries(palettes))(
  'all text reaches 4.5:1 in the %s palette',
  (_name, palette) => {
    const weak = Object.entries(textOn).flatMap(([text, fills]) =>
      fills
        .filter((fill) => {
          const pair = [luminance(palette[text as ColorName]), luminance(palette[fill])];
          return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05) < 4.5;
        })
        .map((fill) => `${text} on ${fill}`),
    );
    expect(weak).toEqual([]);
  },
);
