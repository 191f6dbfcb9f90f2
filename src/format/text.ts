/** Converts an enum value to a label: `partially_filled` becomes "Partially filled". */
export function formatEnumValue(value: string): string {
  const words = value.replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Bounds engine text before layout: `numberOfLines` still measures the whole string. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A cut inside a surrogate pair would leave half of a character.
  return `${text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
