import { readFileSync } from 'node:fs';
import { k, newBook } from './testBook';

/** Enters one of the worked books through the store's commands. */
export async function workedBook(name: 'kiosk' | 'bakery') {
  const data = JSON.parse(readFileSync(`test/samples/${name}.json`, 'utf8'));
  const shop = await newBook({
    currency: data.currency,
    startDate: data.startDate,
    openingCash: data.accounts.cash.opening,
  });
  for (const [id, { kind }] of Object.entries<any>(data.accounts))
    if (id !== 'cash') await shop.account(id, kind);
  for (const [id, item] of Object.entries<any>(data.stock)) await shop.item(id, item);
  for (const [id, { quantity, ...asset }] of Object.entries<any>(data.equipment ?? {})) {
    await shop.item(id, { ...asset, kind: 'asset' });
    await shop.event('opening', id, quantity, { date: asset.purchaseDate });
  }
  for (const { type, date, amount, from, to, uses, ...rest } of data.entries) {
    const inputs =
      uses && Object.entries<number>(uses).map(([itemId, quantity]) => ({ itemId, quantity: k(quantity) }));
    if (from) await shop.transfer(from, to, amount, { date, allowAdvance: true });
    else if (amount) await shop.record(type, amount, { date, ...rest });
    else await shop.event(type, rest.item, rest.quantity, { date, inputs });
  }
  return { shop, expected: data.expected };
}
