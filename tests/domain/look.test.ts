import fc from 'fast-check';
import { languages } from '@/config/languages';
import places from '@/config/places.json';
import { inkOn } from '@/config/theme';

test('text on any risk colour has a contrast of 4.5', () => {
  const linear = (value: number) => (value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4);
  const byte = fc.integer({ min: 0, max: 255 });
  fc.assert(
    fc.property(byte, byte, byte, (red, green, blue) => {
      const ground = 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue) + 0.05;
      const ink = inkOn(`#${Buffer.from([red, green, blue]).toString('hex')}`);
      expect(ink === '#000000' ? ground / 0.05 : 1.05 / ground).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 1000 },
  );
  expect([inkOn('#ff0'), inkOn('#008')]).toEqual(['#000000', '#FFFFFF']);
});

test('every language names every country', () => {
  expect(Object.keys(places.names)).toEqual(Object.keys(languages));
  for (const names of Object.values(places.names)) {
    expect(names.filter((name, index) => name !== places.codes[index])).toHaveLength(places.codes.length);
  }
});
