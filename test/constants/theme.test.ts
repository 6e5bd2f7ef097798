import { accents, buildTheme } from '@/constants/theme';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(['light', 'dark'])('in %s mode', (scheme) => {
  test.each(Object.keys(accents))('all text has 4.5:1 contrast under the %s accent', (accent) => {
    const { colors, tones } = buildTheme(scheme, accent);
    const grounds = [colors.page, colors.card, colors.cardTop, colors.cardBottom];
    const pairs = Object.values(tones).flatMap(({ strong, soft }) => [
      [colors.onStrong, strong],
      ...[soft, ...grounds].flatMap((ground) =>
        [strong, colors.text, tones.neutral.strong].map((text) => [text, ground]),
      ),
    ]);

    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  });
});
