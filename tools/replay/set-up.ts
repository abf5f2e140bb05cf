import { numberFormats, type NumberFormats } from '@point-sale/core/money/formats';
import { Refusal } from '@point-sale/core/refusal';
import { saveBusiness } from '@point-sale/till/business/business';
import { saveStore } from '@point-sale/till/business/stores';
import { saveCategory } from '@point-sale/till/catalog/categories';
import { saveProduct } from '@point-sale/till/catalog/products';
import { readWorkplace, type Operator } from '@point-sale/till/operations/operator';
import { saveVendor } from '@point-sale/till/purchasing/vendors';
import { createRate } from '@point-sale/till/tax/rates';
import { nodeDevice } from '../harness/node-device';
import { openShop, syncAll } from '../harness/shop';
import type { Step, Story } from './case';

/** The ids of what a story's labels name. */
export class Labels extends Map<string, string> {
  /** What was never made cannot be chosen on a screen either. */
  idOf(label: string | undefined): string {
    const id = this.get(label ?? '');
    if (id === undefined)
      throw new Refusal('unknownLabel', 'Nothing is labelled {{label}}.', { label: label ?? '' });
    return id;
  }

  optionalIdOf(label: string | null | undefined): string | null {
    return label ? this.idOf(label) : null;
  }
}

export interface Stage {
  tablets: Record<'A' | 'B', Operator>;
  formats: NumberFormats;
  vendorId: string;
  /** By the kind of step that made them, or `rate` or `product`. */
  labels: (kind: 'rate' | 'product' | Step['do']) => Labels;
}

async function createRates(owner: Operator, { rates, defaults }: Story, formats: NumberFormats) {
  const labels = new Labels();
  for (const [name, { ratePct, parts = [ratePct], taxes, inclusive }] of Object.entries(rates)) {
    const named = parts.map((pct, index) => ({
      name: taxes?.[index] ?? `Part ${index + 1}`,
      pct: formats.parse('percent', pct),
    }));
    labels.set(
      name,
      await createRate(owner, { name: `Rate ${labels.size + 1}`, kind: 'standard', inclusive, parts: named }),
    );
  }
  const { store } = await readWorkplace(owner);
  if (defaults.business) await saveBusiness(owner, { defaultRateId: labels.idOf(defaults.business) });
  if (defaults.store) await saveStore(owner, { ...store, defaultRateId: labels.idOf(defaults.store) });
  return labels;
}

async function createProducts(
  owner: Operator,
  { products, defaults }: Story,
  { parse }: NumberFormats,
  rates: Labels,
) {
  const [labels, categories] = [new Labels(), new Labels()];
  for (const [name, { price, cost, stock, reorderLevel, rate, category }] of Object.entries(products)) {
    if (category && !categories.has(category)) {
      const defaultRateId = rates.optionalIdOf(defaults.categories?.[category]);
      categories.set(
        category,
        await saveCategory(owner, { name: `Category ${categories.size + 1}`, defaultRateId }),
      );
    }
    const id = await saveProduct(owner, {
      name,
      sku: `SKU-${labels.size + 1}`,
      salePrice: parse('money', price),
      unitCost: parse('cost', cost),
      openingStock: parse('quantity', stock),
      reorderLevel: parse('quantity', reorderLevel),
      taxRateId: rates.optionalIdOf(rate),
      categoryId: categories.optionalIdOf(category),
    });
    labels.set(name, id);
  }
  return labels;
}

/** A new business on the server, with the owner signed in on two tablets that both hold the story's set-up. */
export async function setUp(url: string, story: Story, now: () => number): Promise<Stage> {
  const { currency, timeZone, termsDays, vendorTax } = story;
  // Steps never overlap, so nothing needs a turn of the event loop between statements.
  const tablet = () => nodeDevice({ now, instant: true });
  const { owner, addTablet } = await openShop(url, { currency, timeZone }, tablet());
  const formats = numberFormats(currency, 'en-US');
  const rate = await createRates(owner, story, formats);
  const product = await createProducts(owner, story, formats, rate);
  const vendorId = await saveVendor(owner, { name: 'Vendor', termsDays, tax: vendorTax });
  await syncAll(owner);
  const made = new Map(Object.entries({ rate, product }));
  function labels(kind: string) {
    const ofKind = made.get(kind) ?? new Labels();
    made.set(kind, ofKind);
    return ofKind;
  }
  return { tablets: { A: owner, B: await addTablet(tablet()) }, formats, vendorId, labels };
}
