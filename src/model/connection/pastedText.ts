import * as z from 'zod';

/** Zero-width characters and direction marks, which chat and note apps add to copied text. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** A string without invisible characters and surrounding whitespace. */
export const pastedTextSchema = z
  .string()
  .overwrite((text) => text.replace(INVISIBLE_CHARACTER_PATTERN, ''))
  .trim();
