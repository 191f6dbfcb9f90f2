import { getExcerpt, splitByMatches } from '@/format/matches';

function getMatches(text: string, searchText: string) {
  return splitByMatches(text, searchText)
    .filter(({ isMatch }) => isMatch)
    .map((segment) => segment.text);
}

describe('splitByMatches', () => {
  test('finds every match in any case', () => {
    expect(getMatches('Stop moved, STOP hit', 'stop')).toEqual(['Stop', 'STOP']);
  });

  test('treats pattern syntax as text', () => {
    expect(getMatches('$1.50 or $1x50', '$1.50')).toEqual(['$1.50']);
  });

  test('finds a match after a letter whose lower case is longer', () => {
    expect(getMatches('İİ stop hit', 'stop')).toEqual(['stop']);
  });

  test('marks at most 100 matches', () => {
    expect(getMatches('ab'.repeat(10_000), 'a')).toHaveLength(100);
  });

  test('keeps the text after the last marked match', () => {
    const text = 'ab'.repeat(10_000);
    expect(
      splitByMatches(text, 'a')
        .map((segment) => segment.text)
        .join(''),
    ).toBe(text);
  });
});

describe('getExcerpt', () => {
  test('keeps the start when the match is in view', () => {
    expect(getExcerpt('Order for 25 COIN rejected', 'rejected')).toBe('Order for 25 COIN rejected');
  });

  test('starts shortly before a match that is out of view', () => {
    expect(getExcerpt(`${'x'.repeat(500)} broker call timeout`, 'timeout')).toBe(
      '…broker call timeout',
    );
  });

  test('joins lines', () => {
    expect(getExcerpt('Traceback:\n  File "bot.py"')).toBe('Traceback: File "bot.py"');
  });
});
