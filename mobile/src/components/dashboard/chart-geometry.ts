import { sum } from '@point-sale/core/money/arithmetic';

const WANTED_STEPS = 4;

/** Round values for an axis, from zero or below to the highest value or above. */
export function axisTicks(values: readonly number[]): number[] {
  const [low, high] = [Math.min(0, ...values), Math.max(0, ...values)];
  const rough = Math.max((high - low) / WANTED_STEPS, 1);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((times) => times * power >= rough) ?? 10);
  const first = Math.floor(low / step);
  const steps = Math.max(Math.ceil(high / step) - first, 1);
  return Array.from({ length: steps + 1 }, (_, index) => (first + index) * step);
}

/** An outline for each value, clockwise from the top of a circle around the origin. Null where there is no slice. */
export function pieSlices(values: readonly number[], radius: number): (string | null)[] {
  const sizes = values.map((value) => Math.max(value, 0));
  const whole = sum(sizes);
  function edgeAt(amount: number) {
    const angle = (2 * Math.PI * amount) / whole;
    return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  }
  return sizes.map((size, index) => {
    if (size === 0) return null;
    const start = sum(sizes.slice(0, index));
    // In two halves, because one arc cannot close a whole circle.
    const arcs = [size / 2, size].map((part) => `A ${radius} ${radius} 0 0 1 ${edgeAt(start + part)}`);
    return `${size === whole ? 'M' : 'M 0 0 L'} ${edgeAt(start)} ${arcs.join(' ')} Z`;
  });
}
