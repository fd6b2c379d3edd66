import { discountedLines } from '../entries/amounts';
import type {
  DayTotal,
  Disposal,
  Entry,
  Line,
  Payment,
  Refund,
  Transaction,
  Transfer,
} from '../entries/entry';
import { refundedLine, REFUNDS } from '../entries/refunds';
import { ValidationError } from '../errors';
import { opposite, totalOf, type Thousandths } from '../numbers/money';
import { orderDeliveredBy } from '../promises/orderIds';
import {
  BUILT_IN,
  isIncome,
  isPerson,
  type AccountKind,
  type ItemKind,
  type TransactionType,
} from '../records/kinds';
import { isInLot } from '../records/tag';
import { otherSideOf, ROLE_OF_BASIS } from './dayClosing';
import { flowKey, type FlowEnd } from './flows';
import { DERIVED_PART, posting, type EntryPosting, type GoodsLine, type Posting, type Role } from './posting';

// Which way money goes, for each kind of entry. No other code knows it.

export interface PostingContext {
  kindOf(accountId: string): AccountKind;
  itemKindOf(itemId: string): ItemKind;
  isForEquipment(categoryId: string): boolean;
  /** For a refund, the entry that it takes back. */
  original?: Entry;
  /**
   * What the entry's derived part adds to the balance of its wallet, person, savings group or deposits. It follows from
   * other entries: see `dayTotals.ts`, `writeOffs.ts` and `closings.ts`.
   */
  derived?: Thousandths;
}

/** Value goes from some accounts to others. Amounts are not yet signed. */
interface Move {
  role: Role;
  from: Posting[];
  to: Posting[];
  derived?: boolean;
}

type Account = (id: string, amount: Thousandths, allowed?: readonly AccountKind[]) => Posting;

const TRADING: readonly AccountKind[] = ['wallet', 'customer', 'supplier', 'loan', 'savings', 'deposits'];

/** Income comes from its category, and a cost goes to it. */
function between(role: Role, type: TransactionType, category: Posting[], accounts: Posting[]): Move {
  return isIncome(type) ? { role, from: category, to: accounts } : { role, from: accounts, to: category };
}

/** Wallets share the total. On credit the person takes all of it, and each payment then settles some. */
function paidFor(
  role: Role,
  type: TransactionType,
  category: Posting[],
  { accountId, payments }: { accountId: string; payments: readonly Payment[] },
  account: Account,
): Move[] {
  const whole = account(accountId, totalOf(category), TRADING);
  if (payments.length === 0) return [between(role, type, category, [whole])];
  const wallets = payments.map(({ walletId, amount }) => account(walletId, amount, ['wallet']));
  if (whole.kind === 'wallet') {
    const rest = whole.amount - totalOf(wallets);
    return [between(role, type, category, rest === 0 ? wallets : [{ ...whole, amount: rest }, ...wallets])];
  }
  return [
    between(role, type, category, [whole]),
    ...wallets.map((wallet) => between('payment', type, [{ ...whole, amount: wallet.amount }], [wallet])),
  ];
}

/** Changes what a person owes or is owed, with no money moving. A supplier's side is a gain, so it has its own account. */
function forgiven(role: Role, person: Posting, change: Thousandths, account: Account): Move {
  const own = { ...person, amount: Math.abs(change) };
  const other = account(person.kind === 'customer' ? BUILT_IN.writtenOff : BUILT_IN.letOff, own.amount);
  const lowersBalance = (person.kind === 'customer') === (role === 'writeOff');
  return {
    role,
    derived: true,
    ...(lowersBalance ? { from: [own], to: [other] } : { from: [other], to: [own] }),
  };
}

/** Money or goods for a debt that was written off reverse that much of the write-off. */
function recovery(sides: Posting[], derived: Thousandths, account: Account): Move[] {
  const person = sides.find(({ kind }) => isPerson(kind));
  return person && derived !== 0 ? [forgiven('recovery', person, derived, account)] : [];
}

function goodsIn(entry: Transaction, line: Line, context: PostingContext): GoodsLine | null {
  if (entry.kind === 'sale') return isInLot(entry) ? 'lot' : line.recipe?.inputs.length === 0 ? null : 'sale';
  if (entry.kind !== 'purchase') return null;
  const kind = line.itemId === null ? null : context.itemKindOf(line.itemId);
  if (kind === 'asset' || (kind === null && context.isForEquipment(entry.categoryId))) return 'equipment';
  if (isInLot(entry)) return 'lot';
  return kind === 'stock' && line.quantity !== null ? 'named' : 'lump';
}

/** The sale that delivers an order is paid in part by what was held for it. */
function depositsUsed({ id, accountId }: Transaction, held: Thousandths, account: Account): Move[] {
  const orderId = orderDeliveredBy(id);
  if (orderId === undefined) return [];
  const to = [account(orderId, held, ['deposits'])];
  return [{ role: 'payment', derived: true, from: [account(accountId, held)], to }];
}

function ofTransaction(entry: Transaction, context: PostingContext, account: Account): Move[] {
  const { kind, categoryId } = entry;
  const lines = discountedLines(entry).map((line) => {
    const { amount, itemId, quantity } = line;
    return posting(kind, amount, { categoryId, itemId, quantity, goods: goodsIn(entry, line, context) });
  });
  const paid = paidFor('transaction', kind, lines, entry, account);
  return context.derived ? [...paid, ...depositsUsed(entry, context.derived, account)] : paid;
}

function ofDayTotal(entry: DayTotal, difference: Thousandths, account: Account): Move[] {
  const [amount, side] = [Math.abs(difference), otherSideOf(entry, difference)];
  const own = [account(entry.accountId, amount, entry.basis === 'allSales' ? TRADING : ['wallet'])];
  const goods = isInLot(entry) ? 'lot' : 'sale';
  const other = [
    'accountId' in side
      ? account(side.accountId, amount, ['wallet', 'owner'])
      : posting(side.type, amount, {
          categoryId: side.categoryId,
          goods: side.type === 'sale' ? goods : null,
        }),
  ];
  const [from, to] = difference < 0 ? [own, other] : [other, own];
  return [{ role: ROLE_OF_BASIS[entry.basis], derived: true, from, to }];
}

function ofRefund(entry: Refund, context: PostingContext, account: Account): Move[] {
  const { original, derived = 0 } = context;
  const { kind, amount, categoryId, quantity, payments } = entry;
  const line = refundedLine(entry, original);
  const goods = goodsIn(original as Transaction, line, context);
  const accountId = entry.accountId ?? (original as Transaction).accountId;
  const { type } = REFUNDS[kind];
  return [
    ...paidFor(
      kind,
      type,
      [posting(type, amount, { categoryId, itemId: line.itemId, quantity, goods })],
      { accountId, payments },
      account,
    ),
    ...recovery([account(accountId, 0)], derived, account),
  ];
}

/** What a savings group paid out above what went in is income. What it kept is written off. */
function ofClosing(groupId: string, categoryId: string, gain: Thousandths, account: Account): Move {
  const group = [account(groupId, Math.abs(gain), ['savings'])];
  return gain < 0
    ? { role: 'closing', derived: true, from: group, to: [account(BUILT_IN.writtenOff, -gain)] }
    : { role: 'closing', derived: true, from: [posting('otherIncome', gain, { categoryId })], to: group };
}

function ofTransfer(
  { accountId, toAccountId, amount, cost, closing }: Transfer,
  derived: Thousandths,
  account: Account,
): Move[] {
  const [from, to] = [account(accountId, amount), account(toAccountId, amount)];
  const charge = cost && posting('expense', cost.amount, { categoryId: cost.categoryId });
  return [
    { role: 'transfer', from: [from], to: [to] },
    ...(charge ? [between('cost', 'expense', [charge], [account(accountId, charge.amount, TRADING)])] : []),
    ...(closing
      ? [ofClosing(accountId, closing.categoryId, derived, account)]
      : recovery([from, to], derived, account)),
  ];
}

function ofDisposal({ itemId, sale }: Disposal, account: Account): Move[] {
  if (!sale) return [];
  const income = posting('otherIncome', sale.amount, { categoryId: sale.categoryId, itemId });
  return [between('disposal', 'otherIncome', [income], [account(sale.accountId, sale.amount, TRADING)])];
}

function movesOf(entry: Entry, context: PostingContext): Move[] {
  const { kindOf, derived = 0 } = context;
  const account: Account = (accountId, amount, allowed) => {
    const kind = kindOf(accountId);
    if (allowed && !allowed.includes(kind)) throw new ValidationError('wrongAccount', 'accountId');
    return posting(kind, amount, { accountId });
  };
  switch (entry.kind) {
    case 'sale':
    case 'purchase':
    case 'expense':
    case 'otherIncome':
    case 'otherOutflow':
      return ofTransaction(entry, context, account);
    case 'dayTotal':
      return ofDayTotal(entry, derived, account);
    case 'refund':
    case 'supplierReturn':
      return ofRefund(entry, context, account);
    case 'transfer':
      return ofTransfer(entry, derived, account);
    case 'writeOff':
      return [forgiven('writeOff', account(entry.accountId, 0, ['customer', 'supplier']), derived, account)];
    case 'dispose':
      return ofDisposal(entry, account);
    // What goods are worth comes from the stock fold: see `ofValue.ts`.
    case 'opening':
    case 'adjust':
    case 'takenHome':
    case 'count':
    case 'cost':
    case 'batch':
    case 'shelfValue':
      return [];
  }
}

/** Equipment is no cost of a lot or an activity: its wear is. */
function bearsTag({ kind, categoryId, goods }: Posting): boolean {
  return categoryId === null ? kind === 'writtenOff' || kind === 'letOff' : goods !== 'equipment';
}

/** What an entry does to wallets, people, loans, savings, the owner, income and costs. */
export function postingsOf(entry: Entry, context: PostingContext): EntryPosting[] {
  const { seq, date } = entry;
  const { tag } = context.original ?? entry;
  const all: EntryPosting[] = [];
  movesOf(entry, context).forEach(({ role, from, to, derived }, place) => {
    const flow = flowKey(from[0]?.kind as FlowEnd, to[0]?.kind as FlowEnd);
    const part = derived ? DERIVED_PART : place;
    from.concat(to).forEach((side, leg) => {
      const { kind, accountId, categoryId, itemId, quantity, goods } = side;
      const amount = leg < from.length ? opposite(side.amount) : side.amount;
      const tagId = tag && bearsTag(side) ? tag.tagId : null;
      all.push({
        seq,
        part,
        leg,
        date,
        role,
        flow,
        kind,
        accountId,
        categoryId,
        itemId,
        quantity,
        goods,
        tagId,
        amount,
      });
    });
  });
  return all;
}
