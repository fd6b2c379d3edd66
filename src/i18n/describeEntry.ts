import type { ListedPart } from '@/books/entries/listed';
import { totalOf, type Thousandths } from '@/books/numbers/money';
import { flowKey } from '@/books/postings/flows';
import { orderOfEntry } from '@/books/promises/orderIds';
import { isIncome, isOutside, isPerson, type AccountKind } from '@/books/records/kinds';
import type { Translator } from './translator';

const MOVES = {
  'customer>wallet': 'paidMe',
  'supplier>wallet': 'paidMe',
  'wallet>supplier': 'iPaid',
  'wallet>customer': 'handedBack',
  'loan>wallet': 'borrowed',
  'wallet>loan': 'repaid',
  'wallet>owner': 'tookHome',
  'owner>wallet': 'putIn',
  'wallet>savings': 'saved',
  'savings>wallet': 'payout',
  'savings>writtenOff': 'lostSavings',
  'deposits>wallet': 'deposit',
  'wallet>deposits': 'depositBack',
  'customer>deposits': 'depositUsed',
  'writtenOff>customer': 'paidAfterAll',
  'letOff>supplier': 'letOff',
  'supplier>letOff': 'paidAfterAll',
} as const satisfies Partial<Record<`${AccountKind}>${AccountKind}`, string>>;

/** A transfer between two kinds of account, in everyday words. */
export function moveTitle({ t }: Translator, from: AccountKind, to: AccountKind): string {
  const known: Partial<Record<string, (typeof MOVES)[keyof typeof MOVES]>> = MOVES;
  const move = known[flowKey(from, to)] ?? (to === 'writtenOff' ? to : undefined);
  return t(move ? `moves.${move}` : 'types.transfer');
}

/** What a part of an entry is, without its items or people. */
export function partTitle(
  translator: Translator,
  { role, kind, type, amount, account, toAccount, category }: ListedPart,
): string {
  if (role === 'dayTotal') return translator.t('entries.dayTotal');
  if (role === 'takings' && type === 'sale') return translator.t('close.basis.takings');
  if (role === 'walletCount' && amount === 0) return translator.t('close.counted');
  if (role === 'recovery' && kind !== 'transfer') return translator.t('moves.reversed');
  if (role === 'payment' && toAccount?.kind === 'deposits') return translator.t('moves.depositUsed');
  if (toAccount) return moveTitle(translator, account.kind, toAccount.kind);
  return category ? translator.nameOf(category) : translator.t(`types.${type}`);
}

/** A line with its quantity, as a receipt or a statement has it. */
export function lineTitle(
  { quantity: shown }: Translator,
  { item, quantity }: ListedPart['lines'][number],
  otherwise: string,
): string {
  const name = item?.name ?? otherwise;
  return quantity === null ? name : `${shown(quantity, item?.unit)} × ${name}`;
}

function paidAtOnce(parts: readonly ListedPart[]): Thousandths {
  return totalOf(parts.filter(({ role }) => role === 'payment'));
}

/** What else an entry did, beside the amount that its row shows. */
function otherAmounts(translator: Translator, row: ListedPart): string[] {
  const { t, labelled, money } = translator;
  const { role, amount, stated, others = [] } = row;
  if (role === 'walletCount') return amount === 0 ? [] : [labelled(t('close.counted'), money(stated ?? 0))];
  if (role === 'takings' && row.type !== 'sale')
    return [labelled(t('close.basis.takings'), money(stated ?? 0))];
  if (role === 'dayTotal' || role === 'takings')
    return stated === null || stated === amount ? [] : [t('entries.inAll', { amount: money(stated) })];
  const paid = paidAtOnce(others);
  return [
    ...(paid > 0
      ? [
          labelled(
            t(isIncome(row.type) === (row.account.kind === 'customer') ? 'receipt.paid' : 'moves.handedBack'),
            money(paid),
          ),
        ]
      : []),
    ...others.flatMap((other) => {
      const values = { label: partTitle(translator, other), value: money(other.amount) };
      if (other.role === 'cost') return t(stated === amount ? 'entries.included' : 'common.labelled', values);
      return other.role === 'closing' && other.amount > 0 ? t('common.labelled', values) : [];
    }),
  ];
}

function accountNames(
  translator: Translator,
  { account, toAccount, otherWallets, role, amount, others = [] }: ListedPart,
  without?: string,
): string[] {
  const { t, nameOf, labelled } = translator;
  if (toAccount?.kind === account.kind) return [`${nameOf(account)} → ${nameOf(toAccount)}`];
  if (otherWallets.length > 0) return [[account, ...otherWallets].map(nameOf).join(' + ')];
  const named = [account, ...(toAccount ? [toAccount] : [])].filter(
    ({ id, kind, preset }) => !isOutside(kind) && preset !== 'cash' && id !== without,
  );
  const paidInFull = role === 'transaction' && paidAtOnce(others) >= amount;
  if (toAccount || !isPerson(account.kind) || paidInFull) return named.map(nameOf);
  const way = t(role === 'refund' || role === 'supplierReturn' ? 'refund.offDebt' : 'common.credit');
  return named.map((person) => (person.preset ? way : labelled(way, person.name)));
}

/** A row in everyday words: what happened, and what else tells it from its neighbours. `without` is an account that need not be named. */
export function describeEntry(
  translator: Translator,
  row: ListedPart,
  without?: string,
): { title: string; detail: string } {
  const { t, quantity } = translator;
  const { type, role, lines, note } = row;
  const details = [
    row.tagName ?? '',
    ...accountNames(translator, row, without),
    ...otherAmounts(translator, row),
    note,
  ].filter(
    // An order's lot and account are named after its customer and its description.
    (detail, place, all) =>
      !orderOfEntry(row.id) || !all.slice(0, place).some((other) => other.includes(detail)),
  );
  const joined = (parts: (string | false)[]): string => parts.filter(Boolean).join(' · ');
  const [first] = lines;
  if (!first?.item) return { title: partTitle(translator, row), detail: joined(details) };

  const { name, unit } = first.item;
  const howMany = lines.length === 1 && first.quantity !== null && quantity(first.quantity, unit);
  return {
    title: lines.length > 1 ? t('entries.andMore', { item: name, count: lines.length - 1 }) : name,
    detail: joined([
      role === 'refund' || role === 'supplierReturn' ? partTitle(translator, row) : t(`types.${type}`),
      howMany,
      ...details,
    ]),
  };
}
