import { formatEnumValue, truncateText } from '@/format/text';

test('an enum value becomes a label', () => {
  expect(formatEnumValue('done_for_day')).toBe('Done for day');
});

test('text at the maximum length is unchanged', () => {
  expect(truncateText('abc', 3)).toBe('abc');
});

test('longer text ends with an ellipsis', () => {
  expect(truncateText('abcd', 3)).toBe('abc…');
});

test('truncation does not split a surrogate pair', () => {
  expect(truncateText('ab🚀', 3)).toBe('ab…');
});
