import type { Synonyms } from '../../spreadsheet/headings';
import type { Field } from './fields';

const list = (text: string) => text.trim().split(/,\s*/);

const taxEndings = (words: string) =>
  list(words).flatMap((word) => ['vat', 'gst', 'tax'].map((tax) => `${word} ${tax}`));
const WITH_TAX = [...taxEndings('inc, incl, including'), 'ttc'];
const WITHOUT_TAX = [...taxEndings('ex, exc, excl, excluding'), 'ht'];

/** Each heading bare, and then with what can follow it, as in "Trade price (ex VAT)". */
const amounts = (endings: string[], text: string) =>
  list(text).flatMap((heading) =>
    ['', 'each', 'per item', 'per unit', ...endings].map((ending) => `${heading} ${ending}`),
  );

export const purchaseAmounts = (text: string) => amounts([...WITHOUT_TAX, ...WITH_TAX], text);

/** The fields take their columns in this order. Each list starts with our own heading, or a store's form of it. */
export const fieldSynonyms: Synonyms<Field> = {
  name: list(`
    name, item name, product name, title, product title, item title, product, item, product/service name, article name,
    item description, product description, description, desc, short description, article, display name, products, items,
    nombre, producto, descripcion, nome, produto, descricao, descrizione, nom, designation, libelle, produit,
    artikelname, bezeichnung, artikel, naam, omschrijving, nama, nama barang, nama produk`),
  // The shelf price comes first. Online and compare-at prices are never guessed.
  price: [
    ...list(`
      price {store}, precio {store}, prix {store}, preco {store}, prezzo {store}, preis {store}, harga {store}`),
    ...amounts(
      [...WITH_TAX, ...WITHOUT_TAX],
      `
      price, shelf price, selling price, sell price, retail price, regular price, variant price, default price,
      store price, sales price, retail, sell, selling, our price, unit retail, rrp, unit rrp, srp, ssp, rsp,
      msrp, mrp, recommended retail price, recommended retail, recommended price, suggested retail price,
      suggested retail, suggested price, unit price, item price, product price, list price, sale price,
      precio, precio de venta, precio por defecto, precio normal, pvp, prix, prix de vente, preco, preco de venda,
      prezzo, preis, verkaufspreis, vk, uvp, prijs, verkoopprijs, harga, harga jual`,
    ),
  ],
  sku: list(`
    sku, variant sku, custom sku, product sku, item sku, sku code, sku no, sku number, item code, product code, stock code,
    code, item no, item number, product no, product number, article no, article number, article code, art no, stock no,
    stock number, part no, part number, part code, ref, reference, product ref, plu, system id, system sku, cat no,
    catalog no, catalog number, catalogue no, catalogue number, order code, model no, model number,
    codigo, referencia, codice, artikelnummer, art nr, kode, kode barang`),
  barcode: list(`
    barcode, variant barcode, variant barcodes, gtin, ean, upc, gtin/upc/ean or isbn, ean 13, ean code, ean barcode,
    ean no, upc code, upc a, upc/ean, ean/upc, barcode/ean, gtin 13, isbn, isbn 13, barcodes, barcode no, barcode number,
    product barcode, item barcode, unit barcode, inner barcode, retail barcode, unit upc,
    codigo de barras, code barres, code barre, codice a barre, strichcode, kode batang`),
  category: list(`
    category, reporting category, categories, category name, type, product type, custom product type, product category,
    item category, main category, department, dept, product group, item group, group, section, family, collection, range,
    categoria, categorias, categorie, kategorie, warengruppe, kategori`),
  cost: purchaseAmounts(
    `
    cost, cost price, unit cost, default unit cost, default cost, supply price, variant cost, item cost,
    average cost, avg cost, cost of goods, purchase cost, purchase price, buy price, buying price, trade price,
    trade cost, trade, wholesale price, wholesale, wholesale cost, wsp, net price, nett price, net cost,
    dealer price, dealer cost, supplier price, supplier cost, vendor cost, your price, your cost, coste, costo,
    precio de compra, custo, cout, prix d'achat, kosten, einkaufspreis, ek, inkoopprijs, biaya, harga beli`,
  ),
  taxRate: list(`
    outlet tax {store}, tax rate, vat rate, gst rate, tax name, tax class, vat code, tax, vat, gst, sales tax,
    iva, impuesto, tva, mwst, btw, pajak`),
  unit: list(`unit, unit of measure, uom, sales unit, selling unit, unidad, unidade, unite, einheit, satuan`),
  stock: list(`
    in stock {store}, current quantity {store}, inventory {store}, en inventario {store}, en stock {store},
    em estoque {store}, stock, in stock, variant inventory qty, current quantity, inventory quantity, inventory qty,
    inventory, on hand, stock on hand, quantity on hand, qty on hand, on hand qty, quantity in stock, qty in stock,
    units in stock, stock quantity, stock qty, stock level, stock count, current stock, opening stock, available stock,
    qty available, available qty, quantity available, soh, qoh, qty, quantity, count,
    en inventario, inventario, existencias, cantidad, estoque, quantidade, quantite, giacenza, bestand, lagerbestand,
    voorraad, stok`),
  reorderLevel: list(`
    low stock {store}, stock alert count {store}, reorder point {store}, existencias bajas {store}, stock faible {store},
    estoque baixo {store}, reorder level, reorder point, reorder at, reorder, low stock, low stock amount,
    low stock level, low stock threshold, low stock alert, stock alert count, minimum stock, min stock, min stock level,
    minimum stock level, existencias bajas, stock minimo, estoque minimo, stock minimum, mindestbestand, stok minimum`),
  fractional: list(`sold by weight, sell by weight, by weight, weighed, vendido por peso, vendu au poids`),
  asksPrice: list(`ask for price, prompt for price`),
  vendor: list(`
    supplier, supplier name, default supplier, preferred supplier, primary supplier, main supplier, default vendor name,
    default vendor, preferred vendor, primary vendor, vendor name, vendor, distributor, wholesaler,
    proveedor, fornecedor, fournisseur, fornitore, lieferant, leverancier, pemasok`),
  vendorCode: list(`
    vendor code, vendor’s code, default vendor code, vendor sku, vendor item no, vendor item number, vendor part no,
    vendor part number, supplier code, supplier’s code, supplier sku, supplier ref, supplier reference,
    supplier item code, supplier product code, supplier part no, supplier part number, codigo proveedor,
    reference fournisseur, lieferantenartikelnummer`),
  packSize: list(`
    pack of, units per case, units per pack, units per box, qty per case, case size, case qty, case quantity, case pack,
    pack qty, pack quantity, outer qty, outer size, carton qty, box qty, pack size, pack, outer,
    unidades por caja, colisage, vpe`),
  packCost: purchaseAmounts(`
    cost per pack, cost per case, price per pack, price per case, pack cost, case cost, pack price, case price,
    outer cost, outer price, carton price, box price, purchase cost, default purchase cost, supplier price,
    supplier cost, vendor cost`),
};

const numbered = (...patterns: string[]) =>
  [1, 2, 3, 4, 5, 6].flatMap((number) => patterns.map((pattern) => pattern.replace('N', String(number))));

/** Columns that hold no field, and tell what a row is. */
export const clueSynonyms = {
  /** The same in every row of one product. */
  handle: list('handle, url handle'),
  option: [
    ...list(`variation name, variant name, variant title, variation, variant,
      variant option one value, variant option two value, variant option three value`),
    ...numbered(
      'option N value',
      'attribute N value(s)',
      'opcion N valor',
      'opcao N valor',
      'option N valeur',
    ),
  ],
  /** Like an option, but only where it tells rows of one name apart. */
  trait: list('colour, color, size, flavour, flavor, scent'),
  /** Holds the SKU or the id of a variant's parent row. */
  parent: list('parent, parent sku'),
  id: list('id, token'),
  kind: list('type'),
  /** Holds the SKU of a bundle's part. */
  part: list('sku of included item, composite sku, ref del componente'),
  taxable: list('variant taxable, charge tax, taxable, tax status'),
  archived: list('archived'),
  active: list('active'),
  status: list('status'),
  /** A supplier's list may have no other code. */
  supplierCode: list('supplier code, supplier sku, vendor code, vendor sku, mpn, model'),
};
export type Clue = keyof typeof clueSynonyms;

export const YES = /^(?:y|yes|true|1)$/i;
export const NO = /^(?:n|no|false|0)$/i;
