import { vendorTaxes } from '@point-sale/core/purchasing/schemas';
import { z } from 'zod';

/** A decimal in major units, as it would be typed. */
const typed = z.union([z.string(), z.number().transform(String)]);
const label = z.string();
const discount = z.union([z.object({ percent: typed }), z.object({ amount: typed })]).nullish();
const counted = z.object({ line: z.number(), qty: typed.nullish(), units: typed.nullish() });

const common = {
  id: label.optional(),
  on: z.enum(['A', 'B']).default('A'),
  at: z.string().transform(Date.parse).pipe(z.number()).optional(),
};
const stepOf = <Name extends string, Shape extends z.ZodRawShape>(name: Name, shape: Shape) =>
  z.object({ do: z.literal(name), ...common, ...shape });

const step = z.discriminatedUnion('do', [
  stepOf('sell', {
    lines: z.array(z.object({ product: label, qty: typed, discount })),
    discount,
    exempt: z.union([z.boolean(), z.string()]).nullish(),
  }),
  stepOf('refund', { sale: label, lines: z.array(z.object({ line: z.number(), qty: typed })) }),
  stepOf('void', { sale: label }),
  stepOf('changeRate', { rate: label, ratePct: typed, from: z.string().nullish() }),
  stepOf('edit', {
    product: label,
    price: typed.optional(),
    rate: label.nullish(),
    reorderLevel: typed.optional(),
  }),
  stepOf('count', { product: label, qty: typed }),
  stepOf('order', {
    lines: z.array(
      z.object({
        product: label,
        qty: typed,
        unitCost: typed,
        packSize: typed.nullish(),
        rate: label.nullish(),
      }),
    ),
  }),
  stepOf('receive', {
    order: label,
    lines: z.array(
      counted.extend({ free: typed.nullish(), unitCost: typed.nullish(), rate: label.nullish() }),
    ),
    freight: typed.nullish(),
    day: z.string().nullish(),
  }),
  stepOf('invoice', {
    deliveries: z.array(label),
    lines: z
      .array(
        z.object({
          delivery: label,
          line: z.number(),
          unitCost: typed.nullish(),
          rate: label.nullish(),
          discount,
        }),
      )
      .nullish(),
    discount,
    freight: typed.nullish(),
    freightRate: label.nullish(),
    taxes: z.record(z.string(), typed).nullish(),
    total: typed.nullish(),
    day: z.string().nullish(),
    due: z.string().nullish(),
  }),
  stepOf('withdraw', { invoice: label }),
  stepOf('return', { delivery: label, lines: z.array(counted), replace: z.boolean().default(false) }),
  stepOf('reverse', { delivery: label.optional(), payment: label.optional() }),
  stepOf('cancel', { order: label }),
  stepOf('pay', { amount: typed, for: z.array(label).nullish() }),
  stepOf('file', { through: z.string() }),
  stepOf('sync', {}),
]);
export type Step = z.infer<typeof step>;

/** A story about one shop with two tablets. */
export const story = z.object({
  currency: z.string().default('USD'),
  timeZone: z.string().default('UTC'),
  rates: z
    .record(
      label,
      z.object({
        ratePct: typed.default('0'),
        parts: z.array(typed).optional(),
        taxes: z.array(z.string()).optional(),
        inclusive: z.boolean().default(false),
      }),
    )
    .default({}),
  defaults: z
    .object({
      business: label.nullish(),
      store: label.nullish(),
      categories: z.record(label, label.nullable()).optional(),
    })
    .default({}),
  products: z
    .record(
      label,
      z.object({
        price: typed.default('0'),
        cost: typed.default('0'),
        stock: typed.default('0'),
        reorderLevel: typed.default('0'),
        rate: label.nullish(),
        category: label.nullish(),
      }),
    )
    .default({}),
  termsDays: z.coerce.number().default(0),
  vendorTax: z.enum(vendorTaxes).default('none'),
  steps: z.array(step),
});
export type Story = z.infer<typeof story>;
