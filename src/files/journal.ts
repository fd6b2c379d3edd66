import type { Day } from '@/books/calendar/day';
import type { EquipmentEvent } from '@/books/equipment/depreciation';
import { decimalsIn, toDecimal, type Thousandths } from '@/books/numbers/money';
import { isIncome, type AccountKind } from '@/books/records/kinds';
import type { Account, Category, Entry, Item } from '@/books/records/records';
import type { Effect, Movement } from '@/books/stock/movement';
import type { Translator } from '@/i18n/translator';

// A double-entry journal in hledger's format. The top-level names are the English ones that hledger knows.

const ROOTS: Record<AccountKind, string> = {
  wallet: 'assets:wallets',
  customer: 'assets:customers',
  savings: 'assets:savings',
  supplier: 'liabilities:suppliers',
  loan: 'liabilities:loans',
  owner: 'equity:owner',
  writtenOff: 'expenses:debts written off',
};
const BROUGHT_IN = 'equity:brought in';
const GOODS_SOLD = 'expenses:cost of goods sold';

const STOCK_SIDES: Record<Effect, string> = {
  broughtIn: BROUGHT_IN,
  shortfall: BROUGHT_IN,
  purchased: 'expenses:purchases:into stock',
  sold: GOODS_SOLD,
  soldUnnamed: GOODS_SOLD,
  lost: 'expenses:stock lost',
  takenHome: ROOTS.owner,
  batch: 'assets:being made',
};
const EQUIPMENT_SIDES: Record<EquipmentEvent['kind'], string> = {
  broughtIn: BROUGHT_IN,
  paid: 'expenses:purchases:into equipment',
  worn: 'expenses:depreciation',
  disposed: 'expenses:equipment sold or scrapped',
};

/** A line break, two spaces, a colon, a semicolon and a bar all mean something in a journal. */
function plain(text: string): string {
  return text
    .replace(/[:;|]/g, ',')
    .replace(/[\s\x00-\x1f]+/g, ' ')
    .trim();
}

export class Journal {
  private readonly names = new Map<string, string>();
  private readonly used = new Set<string>();

  constructor(
    private readonly translator: Translator,
    accounts: readonly Account[],
    categories: readonly Category[],
    items: readonly Item[],
  ) {
    for (const account of accounts) {
      const alone = account.kind === 'owner' || account.kind === 'writtenOff';
      this.name(
        `account ${account.id}`,
        alone ? ROOTS[account.kind] : `${ROOTS[account.kind]}:${plain(translator.nameOf(account))}`,
      );
    }
    for (const category of categories) {
      const root = isIncome(category.type)
        ? 'income'
        : category.type === 'purchase'
          ? 'expenses:purchases'
          : 'expenses';
      this.name(`category ${category.id}`, `${root}:${plain(translator.nameOf(category))}`);
    }
    for (const { id, kind, name } of items)
      this.name(`item ${id}`, `assets:${kind === 'asset' ? 'equipment' : 'stock'}:${plain(name)}`);
  }

  header(business: string): string {
    // Unless it is told which accounts are cash, hledger guesses from their names.
    return `; ${plain(business)}\ndecimal-mark .\naccount assets  ; type: Asset\naccount ${ROOTS.wallet}  ; type: Cash\n\n`;
  }

  opening({ id, opening, openingDate }: Account, startDate: Day): string {
    return this.move(
      openingDate ?? startDate,
      this.translator.t('money.before'),
      BROUGHT_IN,
      this.of('account', id),
      opening,
    );
  }

  entry({ type, date, amount, accountId, toAccountId, categoryId, note }: Entry): string {
    const own = this.of('account', accountId);
    const other = toAccountId === null ? this.of('category', categoryId) : this.of('account', toAccountId);
    const title = [this.translator.t(`types.${type}`), plain(note)].filter(Boolean).join(' | ');
    return isIncome(type)
      ? this.move(date, title, other, own, amount)
      : this.move(date, title, own, other, amount);
  }

  movement({ itemId, date, kind, effect, valueDelta }: Movement): string {
    return this.move(
      date,
      plain(this.translator.t(`stock.moves.${kind}`)),
      STOCK_SIDES[effect],
      this.of('item', itemId),
      valueDelta,
    );
  }

  equipment(itemId: string, { date, kind, amount }: EquipmentEvent): string {
    const lost = kind === 'worn' || kind === 'disposed';
    return this.move(
      date,
      this.translator.t('stock.kinds.asset'),
      EQUIPMENT_SIDES[kind],
      this.of('item', itemId),
      lost ? -amount : amount,
    );
  }

  /** Two people may have one name, and must still have two accounts. */
  private name(key: string, wanted: string): void {
    let name = wanted;
    for (let number = 2; this.used.has(name); number += 1) name = `${wanted} ${number}`;
    this.used.add(name);
    this.names.set(key, name);
  }

  private of(kind: string, id: string | null): string {
    return this.names.get(`${kind} ${id}`) ?? '';
  }

  private move(date: Day, title: string, from: string, to: string, amount: Thousandths): string {
    const { digits, currency } = this.translator;
    const shown = (value: Thousandths): string =>
      `${toDecimal(value).toFixed(Math.max(digits, decimalsIn(value)))} ${currency}`;
    return amount === 0
      ? ''
      : `${date} ${title}\n    ${to}  ${shown(amount)}\n    ${from}  ${shown(-amount)}\n\n`;
  }
}
