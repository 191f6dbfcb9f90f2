import { parseJson } from '@/engine/http/parseJson';

test('bare non-finite numbers are null', () => {
  expect(parseJson('[NaN, Infinity, -Infinity, 1]')).toEqual([null, null, null, 1]);
});

test.each(['RSI is NaN', 'said "NaN" twice', 'ends with \\', 'order: 1741100520123456789'])(
  'the string %p is unchanged',
  (text) => {
    expect(parseJson(`[${JSON.stringify(text)}, NaN]`)).toEqual([text, null]);
  },
);

test('an integer beyond double precision keeps every digit', () => {
  expect(parseJson('{"id": 9007199254740993}')).toEqual({ id: '9007199254740993' });
});

test('a number with a long fraction stays a number', () => {
  expect(parseJson('{"a": 0.46969696969696970, "b": NaN}').a).toBe(0.4696969696969697);
});

test.each(['', '{"a": NaN', '{"a": "NaN', "{'a': None}"])('%p is not JSON', (text) => {
  expect(parseJson(text)).toBeUndefined();
});
