import { withCheckDigit } from '@point-sale/core/catalog/barcodes';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { saveCategory } from '@point-sale/till/catalog/categories';
import { saveProduct } from '@point-sale/till/catalog/products';
import type { Operator } from '@point-sale/till/operations/operator';

type Item = [name: string, pence: number, unit?: string];

const shelves: { category: string; rate?: 'zero' | 'reduced'; items: Item[] }[] = [
  {
    category: 'Bakery',
    rate: 'zero',
    items: [
      ['Sourdough loaf', 395],
      ['Butter croissant', 145],
      ['Seeded bagels, 4 pack', 220],
      ['Cinnamon bun', 260],
      ['Wholemeal tin loaf', 185],
    ],
  },
  {
    category: 'Dairy & eggs',
    rate: 'zero',
    items: [
      ['Whole milk 2 L', 175],
      ['Oat drink 1 L', 195],
      ['Mature cheddar 350 g', 425],
      ['Greek yoghurt 500 g', 210],
      ['Free-range eggs, 6', 240],
      ['Salted butter 250 g', 265],
    ],
  },
  {
    category: 'Fruit & veg',
    rate: 'zero',
    items: [
      ['Bananas', 110, 'kg'],
      ['Braeburn apples', 240, 'kg'],
      ['Vine tomatoes', 360, 'kg'],
      ['Avocado', 120],
      ['Baby spinach 200 g', 165],
      ['Lemon', 40],
    ],
  },
  {
    category: 'Pantry',
    rate: 'zero',
    items: [
      ['Basmati rice 1 kg', 285],
      ['Penne 500 g', 125],
      ['Chopped tomatoes 400 g', 79],
      ['Extra virgin olive oil 500 ml', 745],
      ['Ground coffee 227 g', 495],
      ['Breakfast tea, 80 bags', 310],
    ],
  },
  {
    category: 'Drinks',
    items: [
      ['Sparkling water 750 ml', 115],
      ['Cloudy lemonade 330 ml', 135],
      ['Ginger beer 330 ml', 150],
      ['Orange juice 1 L', 275],
      ['Cold brew coffee 250 ml', 280],
    ],
  },
  {
    category: 'Snacks',
    items: [
      ['Sea salt crisps 150 g', 215],
      ['Dark chocolate 70% 100 g', 250],
      ['Salted almonds 150 g', 295],
      ['Mint gum', 85],
    ],
  },
  {
    category: 'Household',
    items: [
      ['Washing-up liquid 500 ml', 180],
      ['Kitchen roll, 2 pack', 290],
      ['AA batteries, 4 pack', 450],
      ['Hand soap 250 ml', 199],
    ],
  },
  {
    category: 'Fuel',
    rate: 'reduced',
    items: [
      ['Kindling 3 kg', 499],
      ['Lumpwood charcoal 4 kg', 899],
    ],
  },
];

/** From the range that GS1 leaves to shops for their own use. */
const inStoreBarcode = (serial: number) => withCheckDigit(`200${String(serial).padStart(9, '0')}`);

export interface DemoProduct {
  id: string;
  weighed: boolean;
}

export async function seedCatalog(
  operator: Operator,
  rateIds: Record<'zero' | 'reduced', string>,
): Promise<DemoProduct[]> {
  const products: DemoProduct[] = [];
  for (const { category, rate, items } of shelves) {
    const categoryId = await saveCategory(operator, {
      name: category,
      defaultRateId: rate ? rateIds[rate] : null,
    });
    for (const [name, salePrice, unit = 'each'] of items) {
      const serial = products.length + 1;
      const id = await saveProduct(operator, {
        name,
        salePrice,
        unit,
        categoryId,
        sku: `${category.slice(0, 3).toUpperCase()}-${100 + serial}`,
        barcode: inStoreBarcode(serial),
        unitCost: salePrice * (rate ? 62 : 48),
        fractional: unit === 'kg',
        reorderLevel: 8 * ONE_UNIT,
        openingStock: (60 + ((serial * 37) % 50)) * ONE_UNIT,
      });
      products.push({ id, weighed: unit === 'kg' });
    }
  }
  return products;
}
