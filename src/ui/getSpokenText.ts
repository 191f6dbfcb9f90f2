const MASK_PATTERN = /•{4}/g;
/** A dash in place of a value. A dash between two clauses is followed by a word. */
const UNKNOWN_VALUE_PATTERN = /^—|—(?! ?\w)/g;

/** A screen reader would spell a masked amount as four bullets, and skip an unknown one. */
export function getSpokenText(text: string): string {
  return text.replace(MASK_PATTERN, 'hidden').replace(UNKNOWN_VALUE_PATTERN, 'not available');
}
