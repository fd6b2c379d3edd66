import type { Day } from '@/books/calendar/day';
import { amountFor, fitsExactly, sum, type Thousandths } from '@/books/numbers/money';
import {
  ACCOUNT_KINDS,
  BUILT_IN,
  creditKind,
  ENTRY_TYPES,
  isIncome,
  isOutflow,
  isOutside,
  TRANSACTION_TYPES,
  type AccountKind,
  type EntryType,
  type TransactionType,
} from '@/books/records/kinds';
import type { Column } from '@/files/sheets/columns';
import { LeftOut, type Rows } from '@/files/sheets/rows';
import type { Cell } from '@/files/sheets/table';
import { vocabulary } from '@/files/sheets/vocabulary';
import type { ImportPlan, Known } from './plan';

/** The sign that most costs have in the Amount column; 0 if neither has more. */
function usualSignOfCosts(rows: Rows, isCost: (type: Cell) => boolean): number {
  const [types, column] = [rows.cells('type'), rows.numbers.get('amount')];
  const signs = rows
    .cells('amount')
    .map((cell, place) => (isCost(types[place] ?? '') && Math.sign(column?.read(cell) ?? 0)) || 0);
  return Math.sign(sum(signs));
}

/** Gives the function that turns the current row into an entry of the plan. Every id starts with `batch`. */
export function transactionReader(
  rows: Rows,
  known: Known,
  plan: ImportPlan,
  plainType: TransactionType,
  latest: Day,
  batch: string,
): () => void {
  const typeOf = vocabulary(ENTRY_TYPES, (type) => `types.${type}`);
  const kindOf = vocabulary(ACCOUNT_KINDS, (kind) => `money.kind.${kind}`);
  const paymentOf = vocabulary(['cash', 'credit'], (way) =>
    way === 'cash' ? 'presets.cash' : 'common.credit',
  );
  const signed =
    !rows.has('amount') ||
    rows.cells('amount').some((cell) => (rows.numbers.get('amount')?.read(cell) ?? 0) < 0);
  const costSign = signed ? usualSignOfCosts(rows, (cell) => isOutflow(typeOf(cell) ?? '')) : 1;
  const refundable = new Map<string, string>();

  /** Money in is above zero. */
  function amountOf(): Thousandths {
    const [came, went] = [rows.number('moneyIn', true), rows.number('moneyOut', true)];
    if (came && went) throw new LeftOut('bothWays');
    const [quantity, price] = [rows.number('quantity'), rows.number('unitPrice')];
    const worked =
      quantity && price && fitsExactly(quantity, price) ? amountFor(quantity, price, rows.digits) : 0;
    const amount = came || (went ? -Math.abs(went) : (rows.number('amount', true) ?? worked));
    if (amount === 0) throw new LeftOut('amount', rows.text('amount'));
    return amount;
  }

  /** A cost under Money in, or with the other sign than the file's costs have, is money that came back. */
  function costCameIn(): boolean {
    if (rows.number('moneyOut', true)) return false;
    const came = rows.number('moneyIn', true);
    return came ? came > 0 : (rows.number('amount', true) ?? 0) * costSign < 0;
  }

  function typeFor(amount: Thousandths, category: string): EntryType {
    const named = typeOf(rows.text('type'));
    if (!named && rows.text('type') !== '') throw new LeftOut('type', rows.text('type'));
    if (named && isIncome(named) && amount < 0) throw new LeftOut('sign');
    if (named && isOutflow(named) && costCameIn()) throw new LeftOut('costCameIn');
    const directed =
      amount < 0 || !!rows.number('moneyIn', true) || (signed && (rows.has('amount') || rows.has('moneyIn')));
    const type =
      named ??
      TRANSACTION_TYPES.find(
        (each) => known.categories.find(each, category) && (!directed || isIncome(each) === amount > 0),
      );
    plan.untyped ||= !type && !directed;
    return type ?? (directed ? (amount > 0 ? 'sale' : 'expense') : plainType);
  }

  /** Gives a function for the account's id, so that nothing is added for a row that turns out to be bad. */
  function accountFor(nameColumn: Column, kindColumn: Column, usual: AccountKind | undefined): () => string {
    const name = rows.text(nameColumn, 60);
    const kind = rows.text(kindColumn) === '' ? usual : kindOf(rows.text(kindColumn));
    if (!kind || (name === '' && (kind === 'loan' || kind === 'savings'))) throw new LeftOut('account', name);
    const builtIn = kind !== 'loan' && kind !== 'savings' && (name === '' || isOutside(kind));
    return () => (builtIn ? BUILT_IN[kind] : known.accounts.idOf(kind, name, (id) => ({ id, kind, name })));
  }

  return () => {
    const date = rows.day('date', latest);
    if (date === null) throw new LeftOut('date');
    const [amount, label, itemName, note] = [
      amountOf(),
      rows.text('category', 40),
      rows.text('item', 60),
      rows.text('note', 200),
    ];
    const type = typeFor(amount, label);
    const [quantity, unitPrice, discount] = [
      rows.number('quantity') || null,
      rows.number('unitPrice'),
      rows.number('discount') ?? 0,
    ];
    const onCredit = type !== 'transfer' && paymentOf(rows.text('payment')) === 'credit';
    const account = accountFor('account', 'accountKind', onCredit ? creditKind(type) : 'wallet');
    const toAccount = type === 'transfer' ? accountFor('toAccount', 'toKind', undefined) : null;
    const refundOf = rows.text('refundOf') === '' ? null : refundable.get(rows.text('refundOf'));
    if (refundOf === undefined) throw new LeftOut('refund');

    const id = `${batch}-${plan.entries.length.toString(36)}`;
    const group = rows.text('group', 60);

    if ((type === 'sale' || type === 'purchase') && rows.has('refundOf'))
      refundable.set(rows.text('number'), id);
    const filed = (under: TransactionType): string =>
      (label === '' && known.firstCategories.get(under)) ||
      known.categories.idOf(under, label, (newId) => ({
        id: newId,
        type: under,
        label: label || under,
        order: 1000 + known.categories.added.length,
      }));
    plan.entries.push({
      ...{ id, type, date, note, quantity, unitPrice, discount, refundOf, coversSameDay: null },
      amount: Math.abs(amount),
      accountId: account(),
      toAccountId: toAccount?.() ?? null,
      categoryId: type === 'transfer' ? null : filed(type),
      itemId:
        itemName === '' || type === 'transfer'
          ? null
          : known.items.idOf('', itemName, (newId) => ({ id: newId, name: itemName, kind: 'stock' })),
      groupId: group === '' ? null : `${batch}-group-${group}`,
    });
  };
}
