const cellsOf = (row) => row.split(' | ');

/** Renames rows in one list of each store's tax report, and adds up the last two cells of those that then match. */
function joinRows(figures, list, newNames) {
  for (const key of Object.keys(figures).filter((name) => name.endsWith(`/tax report/${list}`))) {
    const sums = new Map();
    for (const cells of figures[key].map(cellsOf)) {
      const name = cells
        .slice(0, -2)
        .map((cell) => newNames[cell] ?? cell)
        .join(' | ');
      sums.set(
        name,
        cells.slice(-2).map((cell, index) => Number(cell) + (sums.get(name)?.[index] ?? 0)),
      );
    }
    figures[key] = [...sums].map((row) => row.flat().join(' | ')).sort();
  }
}

/**
 * The figures of release 0.1.0 that today's version shows differently on purpose, each under its reason.
 * A correction edits the recorded figures in place, and CHANGELOG.md tells users about it.
 */
export const corrections = {
  'a return or a Paid now payment settles its own delivery, so an older debt stays late'(figures, moment) {
    const named = moment === 'backup' ? 540 : 1223;
    const key = 'vendor Hill Wholesale/ageing';
    const buckets = figures[key].split(' | ').map(Number);
    buckets[2] -= named;
    buckets[3] += named;
    figures[key] = buckets.join(' | ');
  },

  'a tax that rates spelled in several ways is one tax'(figures) {
    for (const key of ['GST included', 'Books', 'Printed books'].map((rate) => `rate ${rate}/parts`))
      if (key in figures) figures[key] = ['GST | 50000'];
    joinRows(figures, 'taxes', { 'G.S.T.': 'GST', gst: 'GST', Qst: 'QST', 'Drinks levy': 'Sugar tax' });
  },

  'a renamed rate is reported under its name of today'(figures) {
    const names = {
      'Drinks levy': 'Sugar tax',
      Books: 'rate Books/kind' in figures ? 'Books' : 'Printed books',
    };
    for (const list of ['sales', 'purchases']) joinRows(figures, list, names);
  },

  'purchases without tax include the expenses that carried none'(figures) {
    for (const key of Object.keys(figures).filter((name) => name.endsWith('/expenses/list'))) {
      const untaxed = figures[key].map(cellsOf).filter(([, , , tax]) => tax === '0');
      const report = key.replace('expenses/list', 'tax report');
      for (const [, , amount] of untaxed) {
        figures[`${report}/purchasesBase`] += Number(amount);
        figures[`${report}/purchases`].push(`expense |  | ${amount} | 0`);
      }
    }
    joinRows(figures, 'purchases', {});
  },

  "stock that never had a cost takes its first delivery's"(figures) {
    if ('MAIN/product APPLE/cost' in figures) figures['MAIN/product APPLE/cost'] = 23456;
  },

  'a reversed delivery or return never happened, so stock history leaves out both entries'(figures) {
    const rewrite = (sku, entries) => {
      const key = `MAIN/product ${sku}/history`;
      if (key in figures) figures[key] = figures[key].flatMap((entry) => entries[entry] ?? entry);
    };
    rewrite('CANDLE', { 'vendorReturn | -1000 | 11000 | Owner': [], 'reversal | 1000 | 12000 | Owner': [] });
    rewrite('SOAP', {
      'receive | 6000 | 48000 | Owner': [],
      'sale | -2000 | 46000 | Main cashier': 'sale | -2000 | 40000 | Main cashier',
      'reversal | -6000 | 40000 | Owner': [],
    });
  },
};
