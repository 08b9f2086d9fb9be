import { CARD_FACES, FROZEN_FACE } from './card-faces';
import { LIGHT } from './palette';
import { BRAND_SWATCHES, DYE_SWATCHES, HOUSE_SWATCH, markOf } from './swatches';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast({ fill, ink }) {
  const [darker, lighter] = [fill, ink].map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

// A browser's checker cannot judge these: marks are hidden from it, and cloths are pictures.
test('words keep a contrast of 4.5 on every mark and cloth', () => {
  const cloths = [...Object.values(CARD_FACES), FROZEN_FACE].flatMap(({ fill, pattern }) => [
    { fill, ink: LIGHT.onHero },
    { fill: pattern, ink: LIGHT.onHero },
  ]);
  const balance = { fill: LIGHT.heroPattern, ink: LIGHT.onHeroMuted };
  const swatches = [...BRAND_SWATCHES.values(), ...DYE_SWATCHES, HOUSE_SWATCH, ...cloths, balance];
  expect(swatches.filter((swatch) => contrast(swatch) < 4.5)).toEqual([]);
});

test.each([
  ['Adé Ọláwálé', 'ADE OLAWALE JOHN', 'AO'],
  ["D'Banj Oyebanjo", 'dbanj  oyebanjo', 'DO'],
  ['Netflix', 'NETFLIX.COM 866-579', 'N'],
  ['9mobile', '9MOBILE', '9'],
])('%s and %s have one mark', (name, other, initials) => {
  expect(markOf(other)).toEqual(markOf(name));
  expect(markOf(name).initials).toBe(initials);
});

test('any name has a colour, and people differ', () => {
  for (const name of ['🎉', 'constructor'])
    expect(DYE_SWATCHES).toContainEqual({ fill: markOf(name).fill, ink: '#FFFFFF' });
  const names = ['Mum', 'Dad', 'Bola Adeyemi', 'Musa Bello', 'Ngozi Eze', 'Tari Ekpo'];
  expect(new Set(names.map((name) => markOf(name).fill)).size).toBeGreaterThan(3);
});
