const TARGET_INTERVAL_COUNT = 3;
const STEP_MULTIPLIERS = [1, 2, 5, 10];

/** Returns evenly spaced round values, at least `minStep` apart, that enclose `values`. */
export function listAxisTicks(values: readonly number[], minStep: number): number[] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const roughStep = Math.max((max - min) / TARGET_INTERVAL_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * (STEP_MULTIPLIERS.find(factor => factor * magnitude >= roughStep) ?? 10);
  const lastIndex = Math.max(Math.ceil(max / step), 1);
  const firstIndex = Math.min(Math.floor(min / step), lastIndex - 1);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toFixed(2)),
  );
}
