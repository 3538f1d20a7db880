import fc from 'fast-check';
import { defaultRiskLevelId } from '@/domain/commands/findings';
import { Dataset } from '@/domain/dataset';
import { svgPath } from '@/domain/fields';
import { recentPeople } from '@/domain/recording';
import { hasInk } from '@/domain/signatureShape';
import { svgPathOf } from '@/domain/strokes';

const PAD = { width: 300, height: 200 };

test('any strokes give a storable path that passes through each of their points on the pad', () => {
  const place = fc.integer({ min: -50, max: 350 });
  const stroke = fc.record({ points: fc.array(fc.record({ x: place, y: place })) });
  const within = (value: number, size: number) => Math.min(Math.max(value, 0), size);
  fc.assert(
    fc.property(fc.array(stroke), (strokes) => {
      const path = svgPathOf(strokes, PAD);
      expect(svgPath().isValidSync(path)).toBe(true);
      const ends = (path.match(/[MC][^MLC]+/g) ?? []).map((step) =>
        step.slice(1).split(' ').slice(-2).map(Number),
      );
      const points = strokes.flatMap(({ points }) => points);
      expect(ends).toEqual(points.map(({ x, y }) => [within(x, PAD.width), within(y, PAD.height)]));
    }),
    { seed: 1 },
  );
});

test('a tap is a dot, and no signature', () => {
  const path = svgPathOf([{ points: [{ x: 10.04, y: 20 }] }], PAD);
  expect([path, hasInk(path)]).toEqual(['M10 20L10 20', false]);
});

test('people are offered newest first, once each, and only at their own client', () => {
  const mentions = [
    ['finding', 'alpha', 'sam  okáfor'],
    ['finding', 'alpha', 'Old Hand'],
    ['followUp', 'alpha', 'Marta'],
    ['finding', 'alpha', ' Sam Okafor '],
    ['finding', 'alpha', '  '],
    ['finding', 'beta', 'Elsewhere'],
  ].map(([entity, clientId, responsible], index) => ({
    entity,
    record: { id: String(index), clientId, responsible, updatedAt: `2027-01-0${index + 1}T00:00:00.000Z` },
  }));
  expect(recentPeople(Dataset.of(mentions), 'alpha', 2)).toEqual(['Sam Okafor', 'Marta']);
  expect(recentPeople(Dataset.of(mentions), 'alpha', 9)).toEqual(['Sam Okafor', 'Marta', 'Old Hand']);
});

test.each([
  [['Only'], 'Only'],
  [['Minor', 'Major'], 'Minor'],
  [['Low', 'Medium', 'High', 'Critical'], 'Medium'],
])('among %j a finding starts at %s', (ids, expected) => {
  const levels = ids.map((id, rank) => ({ entity: 'riskLevel', record: { id, rank } }));
  expect(defaultRiskLevelId(Dataset.of(levels))).toBe(expected);
});
