import type { Day } from '@/books/calendar/day';
import type { EquipmentEvent } from '@/books/equipment/depreciation';
import type { Estimate } from '@/books/estimate/estimate';
import { decimalsIn, toDecimal, type Thousandths } from '@/books/numbers/money';
import { typeOfFlow } from '@/books/postings/flows';
import {
  equipmentPostings,
  estimatePostings,
  lotPostings,
  openingPostings,
  stockPostings,
} from '@/books/postings/ofValue';
import type { EntryPosting, Posting, ValueKind } from '@/books/postings/posting';
import type { Account } from '@/books/records/account';
import type { Category } from '@/books/records/category';
import type { Item } from '@/books/records/item';
import { isIncome, isOutside, type AccountKind } from '@/books/records/kinds';
import type { Tag } from '@/books/records/tag';
import type { Movement } from '@/books/stock/movement';
import type { Translator } from '@/i18n/translator';

// A double-entry journal in hledger's format. The top-level names are the English ones that hledger knows.

const ROOTS: Record<AccountKind, string> = {
  wallet: 'assets:wallets',
  customer: 'assets:customers',
  savings: 'assets:savings',
  supplier: 'liabilities:suppliers',
  loan: 'liabilities:loans',
  deposits: 'liabilities:deposits',
  owner: 'equity:owner',
  writtenOff: 'expenses:debts written off',
  letOff: 'income:debts let off',
};
/** Stock and equipment have an account for each item, and lots one for each lot. */
const VALUE_ACCOUNTS: Record<ValueKind, string> = {
  stock: 'assets:stock',
  equipment: 'assets:equipment',
  beingMade: 'assets:being made',
  broughtIn: 'equity:brought in',
  goodsTaken: ROOTS.owner,
  intoStock: 'expenses:purchases:into stock',
  intoEquipment: 'expenses:purchases:into equipment',
  goodsSold: 'expenses:cost of goods sold',
  stockLost: 'expenses:stock lost',
  depreciation: 'expenses:depreciation',
  equipmentGone: 'expenses:equipment sold or scrapped',
  estimatedStock: 'assets:estimated stock',
  estimatedCost: 'expenses:estimated cost of goods',
  lot: 'assets:lots',
  heldInLots: 'expenses:held in lots',
  putInLots: 'expenses:goods put into lots',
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
    private readonly tags: readonly Tag[],
  ) {
    for (const { id, name } of tags) this.name(`lot ${id}`, `${VALUE_ACCOUNTS.lot}:${plain(name)}`);
    for (const account of accounts) {
      const alone = isOutside(account.kind);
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
      this.name(`item ${id}`, `${VALUE_ACCOUNTS[kind === 'asset' ? 'equipment' : 'stock']}:${plain(name)}`);
  }

  header(business: string): string {
    // Unless it is told which accounts are cash, hledger guesses from their names.
    return `; ${plain(business)}\ndecimal-mark .\naccount assets  ; type: Asset\naccount ${ROOTS.wallet}  ; type: Cash\n\n`;
  }

  opening(account: Account, startDate: Day): string {
    return this.transaction(
      account.openingDate ?? startDate,
      this.translator.t('money.before'),
      openingPostings(account),
    );
  }

  /** The postings are one entry's. */
  entry(postings: readonly EntryPosting[], note: string): string {
    const { date = '', flow = '' } = postings[0] ?? {};
    const title = [this.translator.t(`types.${typeOfFlow(flow)}`), plain(note)].filter(Boolean).join(' | ');
    const tag = this.tags.find(({ id }) => postings.some(({ tagId }) => tagId === id));
    return this.transaction(
      date,
      tag ? `${title}  ; ${tag.kind}: ${plain(tag.name).replace(/,/g, '')}` : title,
      postings,
    );
  }

  movement({ itemId, date, kind, effect, valueDelta }: Movement): string {
    return this.transaction(
      date,
      plain(this.translator.t(`stock.moves.${kind}`)),
      stockPostings(effect, valueDelta, itemId),
    );
  }

  equipment(itemId: string | null, event: EquipmentEvent): string {
    return this.transaction(
      event.date,
      this.translator.t('stock.kinds.asset'),
      equipmentPostings(event, itemId),
    );
  }

  estimate(date: Day, change: Estimate): string {
    return this.transaction(date, plain(this.translator.t('reports.estimateLine')), estimatePostings(change));
  }

  lot({ id, name }: Tag, date: Day, change: Thousandths): string {
    return this.transaction(
      date,
      `${this.translator.t('tags.kinds.lot')} | ${plain(name)}`,
      lotPostings(change, id),
    );
  }

  /** Two people may have one name, and must still have two accounts. */
  private name(key: string, wanted: string): void {
    let name = wanted;
    for (let number = 2; this.used.has(name); number += 1) name = `${wanted} ${number}`;
    this.used.add(name);
    this.names.set(key, name);
  }

  private nameOf({ kind, accountId, categoryId, itemId, tagId }: Posting): string {
    if (kind === 'lot') return this.names.get(`lot ${tagId}`) ?? '';
    const key =
      accountId !== null
        ? `account ${accountId}`
        : categoryId !== null
          ? `category ${categoryId}`
          : `item ${itemId}`;
    return accountId === null && categoryId === null && itemId === null
      ? VALUE_ACCOUNTS[kind as ValueKind]
      : (this.names.get(key) ?? '');
  }

  private transaction(date: Day, title: string, postings: readonly Posting[]): string {
    const { digits, currency } = this.translator;
    const lines = postings
      .filter(({ amount }) => amount !== 0)
      .map(
        (each) =>
          `    ${this.nameOf(each)}  ${toDecimal(each.amount).toFixed(Math.max(digits, decimalsIn(each.amount)))} ${currency}\n`,
      );
    return lines.length === 0 ? '' : `${date} ${title}\n${lines.join('')}\n`;
  }
}
