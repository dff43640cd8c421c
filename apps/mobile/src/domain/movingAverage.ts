/** Replaces each value with the mean of itself and up to `radius` neighbours on each side. */
export function computeMovingAverage(values: readonly number[], radius: number): number[] {
  return values.map((_value, index) => {
    const window = values.slice(Math.max(0, index - radius), index + radius + 1);
    return window.reduce((sum, value) => sum + value, 0) / window.length;
  });
}
