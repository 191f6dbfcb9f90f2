import { sampleIndexes } from '@/ui/charts/sampleIndexes';

function createWave(length) {
  return Array.from({ length }, (_value, index) => Math.sin(index));
}

test('keeps every index of a series that fits', () => {
  expect(sampleIndexes([5, 5, 5, 5], 4)).toEqual([0, 1, 2, 3]);
});

test('keeps the ends, and the low and high of each interval, in ascending order', () => {
  expect(sampleIndexes([5, 9, 4, 1, 5, 5, 2, 5, 8, 5], 6)).toEqual([0, 1, 3, 6, 8, 9]);
});

test.each([93, 137, 5000, 200_000])('returns at most maxCount indexes of %i values', (length) => {
  expect(sampleIndexes(createWave(length), 92).length).toBeLessThanOrEqual(92);
});

test('keeps a single spike among 5,000 values', () => {
  expect(sampleIndexes(createWave(5000).with(3210, -50), 92)).toContain(3210);
});
