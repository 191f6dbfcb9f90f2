/** Locates search text in engine text. The search text is literal and case-insensitive. */
import { truncateText } from './text';

/** Each match is a text node, and a one-letter search can match thousands of times. */
const MAX_MATCH_COUNT = 100;
/** More than two lines of a row can show. */
const MAX_EXCERPT_LENGTH = 200;
/** Two lines of a row show at least this many characters on a narrow phone. */
const VISIBLE_LENGTH = 40;
const LEADING_CONTEXT_LENGTH = 12;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

function createSearchPattern(searchText: string): RegExp {
  return new RegExp(searchText.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'gi');
}

export function splitByMatches(text: string, searchText: string): TextSegment[] {
  const matches = searchText === '' ? [] : [...text.matchAll(createSearchPattern(searchText))];
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const match of matches.slice(0, MAX_MATCH_COUNT)) {
    segments.push({ text: text.slice(startIndex, match.index), isMatch: false });
    segments.push({ text: match[0], isMatch: true });
    startIndex = match.index + match[0].length;
  }
  segments.push({ text: text.slice(startIndex), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** A short, single-line part of `text`. It starts near the first match if that is out of view. */
export function getExcerpt(text: string, searchText = ''): string {
  const matchIndex = searchText === '' ? -1 : text.search(createSearchPattern(searchText));
  const isMatchOutOfView =
    matchIndex > LEADING_CONTEXT_LENGTH && matchIndex + searchText.length > VISIBLE_LENGTH;
  const excerpt = isMatchOutOfView ? `…${text.slice(matchIndex - LEADING_CONTEXT_LENGTH)}` : text;
  return truncateText(excerpt, MAX_EXCERPT_LENGTH).replace(/\s*\n\s*/g, ' ');
}
