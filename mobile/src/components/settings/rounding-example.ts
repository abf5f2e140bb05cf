import { roundToStep } from '@point-sale/core/money/arithmetic';
import type { Wording } from '@point-sale/till/receipts/wording';

/** Two totals that a cash rounding step takes down and up, so that a mistyped step shows itself. */
export function roundingExample(step: number, { t, formats }: Wording): string {
  const [down, up] = [Math.floor(step * 1.45), Math.ceil(step * 1.55)];
  return t('In cash, {{down}} is paid as {{lower}}, and {{up}} as {{higher}}.', {
    down: formats.money(down),
    lower: formats.money(roundToStep(down, step)),
    up: formats.money(up),
    higher: formats.money(roundToStep(up, step)),
  });
}
