import type { FlatRow } from '@/books/entries/rows';
import { MAX_EXACT, type Thousandths } from '@/books/numbers/money';
import { BUILT_IN, creditKind, type PersonKind } from '@/books/records/kinds';
import { LeftOut, shortened, type TableCells } from '@/files/sheets/cells';
import type { Figure, Line } from '@/files/sheets/lines';
import type { Row } from '@/files/sheets/table';
import type { Filed } from './categories';
import type { Moved } from './filing';
import type { Known } from './names';
import { referenceOf, rowKey, type IdMaker } from './origin';
import type { Accounts, Paying, Way } from './paying';

export interface Names {
  known: Known;
  accounts: Accounts;
  idOf: IdMaker;
  /** By row id, the account of the person that a paid row names. */
  people: Map<string, string>;
}

/** A detail that cannot be read does not keep its row's money out. */
function usable(value: Thousandths | null): Thousandths | null {
  return value ? Math.abs(value) : null;
}

export function joined(first: string, second: string): string {
  return first && second ? `${first} · ${second}` : first || second;
}

/** Turns the figures of a table's lines into flat rows. */
export class RowMaker {
  readonly rows: FlatRow[] = [];
  /** Some row did not say how it was paid. */
  walletUnsaid = false;
  private readonly isOwnExport: boolean;
  private readonly namesPeople: boolean;
  /** The ids of the rows that a refund points to, by their number. */
  private readonly refundable: Map<string, string | undefined>;

  constructor(
    private readonly cells: TableCells,
    private readonly names: Names,
    private readonly paying: Paying,
    private readonly noteOf: (row: Row) => string,
    private readonly usualWallet: string,
  ) {
    this.isOwnExport = cells.has('refundOf');
    this.namesPeople = cells.has('customer') || cells.has('supplier');
    const refunds = this.isOwnExport
      ? cells.table.rows.filter((row) => cells.cell(row, 'refundOf') !== '')
      : [];
    this.refundable = new Map(refunds.map((row) => [cells.text(row, 'refundOf'), undefined]));
  }

  add(line: Line, figure: Figure, filed: Filed | Moved): LeftOut | undefined {
    const { cells, paying, names } = this;
    const { row, figures } = line;
    const trade = 'categoryId' in filed ? filed : undefined;
    const kind = trade ? creditKind(trade.type) : figure.way < 0 ? 'supplier' : 'customer';
    const way = paying.wayOf(row, figure.place);
    const person = this.namesPeople ? paying.personIn(row, kind) : '';
    const amount = Math.abs(figure.amount);
    // The goods, and what was paid of them, belong to one figure of a row.
    const isMain =
      !!trade && (figures.length === 1 || figure === (figures.find((each) => each.way > 0) ?? figures[0]));
    const paid = isMain && cells.has('paid') ? this.paidOf(row, way, amount) : undefined;
    if (paid instanceof LeftOut) return paid;
    const onCredit = !!trade && (paid === undefined ? !!way.onCredit : paid < amount);

    const named = paying.namedAccount(
      row,
      'account',
      'accountKind',
      onCredit && person === '' ? kind : 'wallet',
    );
    if (named instanceof LeftOut) return named;
    const given = named ?? way.walletId;
    const wallet = given ?? this.usualWallet;
    const accountId = onCredit && (person !== '' || !named) ? names.accounts.idOf(kind, person) : wallet;
    const toAccountId = filed.type === 'transfer' ? this.otherEnd(row, accountId) : null;
    if (toAccountId instanceof LeftOut) return toAccountId;
    const refundOf = this.refundable.size > 0 ? this.refunded(row) : null;
    if (refundOf === undefined) return new LeftOut('refund');

    const walletKnown = onCredit || given !== undefined || wallet !== BUILT_IN.wallet;
    const origin = {
      row: rowKey(cells.table.index, row.line),
      walletKnown,
      reference: referenceOf(cells.text(row, 'reference')),
    };
    const group = cells.text(row, 'group', 20);
    const flat: FlatRow = {
      id: names.idOf(origin, figure.place),
      type: trade?.type ?? 'transfer',
      date: line.day ?? '',
      note: '',
      amount,
      accountId,
      toAccountId,
      categoryId: trade ? trade.categoryId() : null,
      itemId: null,
      quantity: null,
      unitPrice: null,
      discount: 0,
      groupId: group === '' ? null : `${cells.table.index} ${group}`,
      refundOf,
      coversSameDay: null,
    };
    if (isMain) this.addGoods(flat, row);
    const about = joined(flat.itemId ? '' : cells.text(row, 'item'), trade && !onCredit ? person : '');
    flat.note = shortened(joined(about, this.noteOf(row)), 200);

    this.rows.push(filed.type === 'debtPayment' ? this.settling(flat, kind, person, wallet) : flat);
    if (onCredit && paid && accountId !== wallet) {
      flat.groupId = flat.id;
      const id = names.idOf(origin, cells.placeOf('paid'));
      this.rows.push({ ...this.settling(flat, kind, person, wallet), id, amount: paid });
    }
    this.walletUnsaid ||= !onCredit && given === undefined;
    const personId = person !== '' && !onCredit && names.accounts.person(kind, person);
    if (personId) names.people.set(flat.id, personId);
    const number =
      this.refundable.size > 0 &&
      (flat.type === 'sale' || flat.type === 'purchase') &&
      cells.text(row, 'number');
    if (number && this.refundable.has(number)) this.refundable.set(number, flat.id);
    return undefined;
  }

  /** An empty cell is nothing paid, unless the row says how it was paid. */
  private paidOf(row: Row, { walletId, onCredit }: Way, amount: Thousandths): Thousandths | LeftOut {
    const paid = this.cells.number(row, 'paid') ?? (walletId && !onCredit ? amount : 0);
    return paid >= 0 ? paid : new LeftOut('amount', this.cells.cell(row, 'paid'));
  }

  private otherEnd(row: Row, fromId: string): string | LeftOut {
    const toId = this.paying.namedAccount(row, 'toAccount', 'toKind', 'wallet');
    // In a basket, a wallet's share may go to the wallet that took the rest.
    const isPointless = toId === fromId && this.cells.text(row, 'group') === '';
    return toId === undefined || isPointless
      ? new LeftOut('account', this.cells.text(row, 'toAccount'))
      : toId;
  }

  /** Undefined if the row that it refunds has not come in. */
  private refunded(row: Row): string | null | undefined {
    const number = this.cells.text(row, 'refundOf');
    return number === '' ? null : this.refundable.get(number);
  }

  /** "Item" often holds any words, such as Rent. They name an item if the book has it, or if some were sold or bought. */
  private addGoods(flat: FlatRow, row: Row): void {
    const { cells } = this;
    const { items } = this.names.known;
    const name = cells.text(row, 'item', 60);
    const discount = usable(cells.number(row, 'discount')) ?? 0;
    flat.quantity = usable(cells.number(row, 'quantity'));
    flat.unitPrice = usable(cells.number(row, 'unitPrice'));
    flat.discount = flat.amount + discount > MAX_EXACT ? 0 : discount;
    if (name === '' || !(this.isOwnExport || flat.type === 'sale' || flat.type === 'purchase')) return;
    const isNew = this.isOwnExport || flat.quantity !== null;
    flat.itemId =
      items.find('', name)?.id ??
      (isNew ? items.idOf('', name, (id) => ({ id, name, kind: 'stock' })) : null);
  }

  /** The row as a payment of a person's debt. */
  private settling(flat: FlatRow, kind: PersonKind, person: string, wallet: string): FlatRow {
    const debtor = this.names.accounts.idOf(kind, person);
    const [accountId, toAccountId] = kind === 'customer' ? [debtor, wallet] : [wallet, debtor];
    const nothing = { categoryId: null, itemId: null, quantity: null, unitPrice: null, discount: 0 };
    return { ...flat, ...nothing, type: 'transfer', accountId, toAccountId };
  }
}
