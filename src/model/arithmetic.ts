export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function roundToCents(amount: number): number {
  return Math.round(amount * 100) / 100;
}
