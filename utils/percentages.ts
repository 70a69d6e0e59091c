/** Formats a ratio from 0 to 1. Only exact values show as 0% or 100%, so no rejection is hidden. */
export function formatPercentage(ratio: number): string {
  const isExact = ratio === 0 || ratio === 1;
  return `${isExact ? ratio * 100 : Math.min(99, Math.max(1, Math.round(ratio * 100)))}%`;
}
