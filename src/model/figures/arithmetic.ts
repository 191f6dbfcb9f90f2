export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function roundToCents(amount: number): number {
  return Math.round(amount * 100) / 100;
}

export function getMagnitude(value: number | null): number | null {
  return value === null ? null : Math.abs(value);
}
