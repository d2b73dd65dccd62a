import { PALETTES, TONE_COLORS, TRAVEL_PALETTES } from './tokens';

const channels = (hex) =>
  hex
    .slice(1)
    .match(/../g)
    .map((pair) => parseInt(pair, 16) / 255);

/** What a translucent colour looks like on a ground. */
function over(color, ground) {
  const [red, green, blue, alpha = 1] = channels(color);
  return [red, green, blue].map((value, index) => value * alpha + channels(ground)[index] * (1 - alpha));
}

function luminance(rgb) {
  const [red, green, blue] = rgb.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(text, fill, ground = fill) {
  const [darker, lighter] = [channels(text), over(fill, ground)].map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const palettes = Object.entries({
  ...PALETTES,
  'dark travel': TRAVEL_PALETTES.dark,
  'light travel': TRAVEL_PALETTES.light,
});

test.each(palettes)('every text colour of the %s palette reaches 4.5:1 where it is used', (_, colors) => {
  const inks = ['ink', 'muted', 'accentText', 'good', 'danger', 'nearText', 'travel'];
  const uses = [
    ...['page', 'card'].flatMap((ground) => inks.map((ink) => [ink, ground, ground])),
    ...['ink', 'muted', 'accentText'].map((ink) => [ink, 'accentWash', 'card']),
    ['onAccent', 'accent', 'card'],
    ['onTravel', 'travel', 'card'],
    ['card', 'danger', 'card'],
  ];
  expect(uses.filter(([ink, fill, ground]) => contrast(colors[ink], colors[fill], colors[ground]) < 4.5)).toEqual([]);
});

test('white reaches 4.5:1 on every avatar and disc', () => {
  expect(Object.values(TONE_COLORS).filter((tone) => contrast(PALETTES.dark.white, tone) < 4.5)).toEqual([]);
});
