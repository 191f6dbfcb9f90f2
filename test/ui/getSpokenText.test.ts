import { getSpokenText } from '@/ui/getSpokenText';

test('a masked amount is spoken as hidden', () => {
  expect(getSpokenText('•••• (+0.59%)')).toBe('hidden (+0.59%)');
});

test.each([
  ['—', 'not available'],
  ['AAPL, last —, P/L — (—)', 'AAPL, last not available, P/L not available (not available)'],
])('the unknown value in "%s" is spoken as not available', (text, expected) => {
  expect(getSpokenText(text)).toBe(expected);
});

test('a dash between two clauses is unchanged', () => {
  expect(getSpokenText('Offline — last updated 10:41')).toBe('Offline — last updated 10:41');
});
