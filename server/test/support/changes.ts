import { randomUUID } from 'node:crypto';
import { defaultStoreSettings } from '@point-sale/core/business/default-settings';
import { drawerTakings } from '@point-sale/core/drawer/schemas';
import { businessWideKinds } from '@point-sale/core/log/kinds';
import { toLedgerDigest } from '@point-sale/core/purchasing/digest';
import { priceInvoice, termsAsDelivered } from '@point-sale/core/purchasing/invoice-pricing';
import { blankListing } from '@point-sale/core/purchasing/listings';
import { priceDelivery, priceReturn } from '@point-sale/core/purchasing/pricing';
import { noTakings } from '@point-sale/core/reports/takings';
import { priceCart } from '@point-sale/core/sales/pricing';
import { nextRefund, saleHistory } from '@point-sale/core/sales/refunds';

const day = '2027-03-01';
const vendorId = 'mill';
const productId = 'flour';
const rate = {
  id: 'vat',
  name: 'VAT',
  kind: 'standard',
  inclusive: false,
  parts: [{ name: 'VAT', pct: 100_000 }],
};
const letterhead = {
  businessName: 'Corner Shop',
  storeName: 'Main',
  taxNumber: '',
  header: '',
  footer: '',
  timeZone: 'UTC',
  servedBy: 'Cashier',
};
const receipt = { number: 'MAIN-20270301-A0001', day, letterhead, exemption: null, cashStep: 0, rounding: 0 };
const packed = { productId, name: 'Flour', packSize: 1000, packCost: 10_000, rate };
export const saleLine = {
  productId,
  name: 'Flour',
  sku: 'F1',
  unit: 'each',
  qty: 2000,
  unitPrice: 250,
  unitCost: 10_000,
  cost: 200,
  rate,
  discount: null,
};

export function saleOf(lines = [saleLine], discount = null) {
  const priced = priceCart({ lines, discount, exemption: null });
  return {
    ...receipt,
    ...priced,
    discountLimit: 100_000,
    payments: [{ method: 'card', amount: priced.total, tendered: null }],
  };
}

/** Valid data for each kind. `target` is the last of the changes that the kind needs before it. */
const samples = {
  business: ({ businessId }) => ({
    id: businessId,
    name: 'Renamed',
    currency: 'USD',
    taxNumber: '',
    defaultRateId: null,
  }),
  store: ({ storeId }) => ({
    id: storeId,
    name: 'Branch',
    code: 'BR',
    timeZone: 'UTC',
    defaultRateId: null,
    active: true,
  }),
  storeSettings: ({ storeId }) => defaultStoreSettings(storeId),
  user: ({ id, storeId }) => ({
    id,
    displayName: 'Cashier',
    role: 'cashier',
    storeIds: [storeId],
    active: true,
  }),
  userPin: ({ target }) => ({ id: target?.data.id, hash: 'a'.repeat(64), salt: 'b'.repeat(32) }),
  taxRate: ({ id }) => ({
    id,
    name: 'VAT',
    kind: 'standard',
    inclusive: false,
    archived: false,
    replacedById: null,
  }),
  tax: ({ id }) => ({ id, name: 'VAT', number: 'GB 123', mergedIntoId: null }),
  taxReturn: ({ target }) => ({
    day,
    from: '2027-01-01',
    through: '2027-01-31',
    followsId: null,
    figuresId: target.id,
    isOpening: false,
  }),
  taxReturnWithdrawal: () => ({ returnId: 'return', day, reason: 'Marked by mistake' }),
  filedFigures: () => ({
    ownDays: [{ source: 'sale', classKey: 'null', base: 1000, taxes: [] }],
    adjustments: [],
    classes: [['null', 'null']],
    registrations: [{ name: 'VAT', number: 'GB 123' }],
    reclaimsTax: true,
    reference: '',
  }),
  filedReference: () => ({ returnId: 'return', reference: 'R-1' }),
  filedPage: ({ id }) => ({
    returnId: id,
    salesDays: [{ storeId: 'main', day, events: 3, added: [['S1-20270301-A0001', 3]], removed: [] }],
    ownDocuments: [],
    adjustingDocuments: [],
  }),
  taxPercent: ({ id }) => ({
    id: `${id}:${day}`,
    rateId: id,
    from: day,
    day,
    parts: rate.parts,
    withdrawn: false,
  }),
  category: ({ id }) => ({ id, name: 'Baking', sortOrder: 0, defaultRateId: null, archived: false }),
  product: ({ id }) => ({
    id,
    name: 'Flour',
    sku: 'F1',
    barcode: null,
    categoryId: null,
    salePrice: 250,
    taxRateId: null,
    unit: 'each',
    reorderLevel: 0,
    photo: null,
    archived: false,
  }),
  typedCost: () => ({ productId, unitCost: 10_000 }),
  stockAdjustment: () => ({ productId, delta: 5000, reason: 'count', note: '' }),
  stockCount: () => ({ productId, counted: 5000, reason: 'count', note: '' }),
  expense: ({ id }) => ({
    id,
    day,
    category: 'Rent',
    rate: null,
    amount: 90_000,
    tax: 0,
    typedTaxes: [],
    note: '',
    photo: null,
    archived: false,
  }),
  sale: () => saleOf(),
  refund: ({ target }) => ({
    ...receipt,
    ...nextRefund(saleHistory([target]), [{ line: 0, qty: 2000 }], 'card', 0),
    saleId: target.id,
    saleNumber: target.data.number,
    writtenOff: false,
    reason: '',
  }),
  buyer: ({ id }) => ({ id, name: 'Café', address: '', taxNumber: '', certificate: 'EX-7', archived: false }),
  taxInvoice: ({ target }) => ({
    saleId: target.id,
    saleNumber: target.data.number,
    day,
    buyer: { name: 'Café', address: '4 The Quay', taxNumber: 'GB 456' },
    seller: { businessName: 'Corner Shop', header: '', taxNumber: 'GB 123', registrations: [] },
  }),
  saleVoid: ({ target }) => ({ saleId: target.id, day, reason: '' }),
  drawerOpening: ({ id, tabletId }) => ({ id, tabletId, letters: 'A', day, float: 10_000, unfinished: 0 }),
  cashMovement: ({ target }) => ({ drawerId: target.id, amount: -2000, reason: 'To the safe', source: null }),
  drawerClosing: ({ target }) => ({
    ...{ drawerId: target.id, counted: 10_500, expected: 10_550, unfinished: 0, note: '' },
    takings: drawerTakings.parse({ ...noTakings, saleCount: 1, sold: 550, cash: 550 }),
    movements: [],
  }),
  vendor: ({ id }) => ({
    id,
    name: 'Mill',
    contactName: '',
    phone: '',
    email: '',
    notes: '',
    termsDays: 30,
    archived: false,
  }),
  listing: ({ id }) => ({ ...blankListing({ productId, vendorId: id }), code: 'M-1', listedAt: 1 }),
  order: ({ id }) => ({
    id,
    number: 'PO-1',
    day,
    vendorId,
    expectedOn: null,
    note: '',
    keptDeliveryIds: [],
    reviewedEditIds: [],
    archived: false,
  }),
  orderLine: ({ id, target }) => ({
    ...packed,
    id,
    orderId: target.data.id,
    position: 0,
    packs: 10_000,
    removed: false,
    amended: false,
  }),
  orderSent: ({ target }) => ({ orderId: target.data.id, vendorId, day, lineChangeIds: [] }),
  orderCancelled: ({ target }) => ({ orderId: target.data.orderId, vendorId, day, deliveryIds: [] }),
  orderReopened: ({ target }) => ({ orderId: target.data.orderId, vendorId, day, cancelIds: [target.id] }),
  delivery: ({ id }) => ({
    ...{
      vendorId,
      day,
      purchaseId: id,
      number: 'GR-1',
      freight: 0,
      invoiceNote: null,
    },
    ...priceDelivery(
      [
        {
          ...packed,
          units: 6000,
          free: 0,
          orderLineId: null,
          excess: 0,
          base: 0,
          since: null,
          happenedAt: null,
        },
      ],
      0,
      2,
    ),
  }),
  invoice: ({ id, target }) => ({
    ...{ vendorId, day, dueDay: day, purchaseId: id, otherPurchaseIds: [target.id] },
    ...{ number: 'INV-1', photo: null, replacesId: null },
    ...priceInvoice(termsAsDelivered([target]), 2),
  }),
  vendorReturn: ({ target }) => ({
    ...{
      vendorId,
      day,
      purchaseId: target.id,
      deliveryId: target.id,
      number: 'RT-1',
      replace: false,
      reason: '',
    },
    ...priceReturn(target.data, [{ line: 0, units: 1000, before: 0 }]),
  }),
  vendorEntry: ({ id }) => ({
    vendorId,
    day,
    purchaseId: id,
    type: 'creditNote',
    amount: 500,
    ...{ otherPurchaseIds: [], rate: null, taxes: [50], settles: [], returns: [], clears: [] },
    method: null,
    reference: '',
    note: '',
  }),
  reversal: ({ target }) => ({
    vendorId,
    day,
    purchaseId: target.id,
    otherPurchaseIds: [],
    targetId: target.id,
    differenceOnly: false,
    reason: 'Typed twice',
  }),
  taxAssignment: ({ target }) => ({ purchaseId: target.id, targetId: target.id, rate }),
  keptApart: () => ({ ids: [randomUUID(), randomUUID()] }),
  ledgerDigest: ({ target }) => toLedgerDigest(target, []).data,
  pinAlarm: ({ actorId }) => ({ userId: actorId, salt: 'b'.repeat(32), foundById: null, letters: 'A' }),
  tabletSignOut: ({ id, target }) => ({ tabletId: id, accountId: target?.data.id, lost: false }),
  withdrawal: () => ({ changeId: 'refused', summary: 'A sale', reason: 'Rung up twice' }),
};

const needs = {
  userPin: 'user',
  tabletSignOut: 'user',
  taxReturn: 'filedFigures',
  refund: 'sale',
  taxInvoice: 'sale',
  saleVoid: 'sale',
  cashMovement: 'drawerOpening',
  drawerClosing: 'drawerOpening',
  orderLine: 'order',
  orderSent: 'order',
  orderCancelled: 'orderSent',
  orderReopened: 'orderCancelled',
  invoice: 'delivery',
  taxAssignment: 'vendorEntry',
  vendorReturn: 'delivery',
  reversal: 'vendorEntry',
  ledgerDigest: 'vendorEntry',
};

/** `make(kind, data, envelope)` gives a valid change, each stamped later than the last. */
export function changeMaker({ businessId, ...defaults }) {
  let clock = Date.parse('2100-01-01');
  function make(kind, data = {}, { target = undefined, ...envelope } = {}) {
    const stamp = {
      id: randomUUID(),
      tabletId: 'till',
      approverId: null,
      at: clock++,
      ...defaults,
      ...envelope,
    };
    const storeId = businessWideKinds.includes(kind) ? null : stamp.storeId;
    return {
      ...stamp,
      stamp: stamp.at,
      kind,
      storeId,
      data: { ...samples[kind]({ ...stamp, businessId, target }), ...data },
    };
  }
  /** An edit of the record that `creation` made. */
  make.edit = (creation, fields, envelope = {}) => {
    const at = clock++;
    return {
      ...creation,
      id: randomUUID(),
      at,
      stamp: at,
      edit: { creationId: creation.id },
      data: { id: creation.data.id, ...fields },
      ...envelope,
    };
  };
  /** A change of the kind, last, after those that it needs. */
  make.chain = (kind, storeId = defaults.storeId) => {
    const before = needs[kind] ? make.chain(needs[kind], storeId) : [];
    return [...before, make(kind, {}, { storeId, target: before.at(-1) })];
  };
  return make;
}
