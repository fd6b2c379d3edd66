import ArrowLeftRight from '@icons/arrow-left-right';
import Ban from '@icons/ban';
import ClipboardList from '@icons/clipboard-list';
import CircleMinus from '@icons/circle-minus';
import CirclePlus from '@icons/circle-plus';
import Moon from '@icons/moon';
import TriangleAlert from '@icons/triangle-exclamation-point';
import { isIncome, type AccountKind, type EntryType, type ItemKind } from '@/books/records/kinds';
import { PAINTS, type Paint } from '../theme';
import type { IconShape } from './Icon';
import type { Look } from './Picture';
import { PICTURES, type PictureName } from './pictures';

/** A coin with a plus is money in, and one with a minus is money out, as their figures are signed. */
export const MONEY_IN = { shape: CirclePlus, tint: 'in' } as const satisfies Look;
export const MONEY_OUT = { shape: CircleMinus, tint: 'out' } as const satisfies Look;
/** Closing the day. */
export const EVENING = { shape: Moon, tint: 'accent' } as const satisfies Look;
export const WARNING = { shape: TriangleAlert, tint: 'warning' } as const satisfies Look;

export function directionOf(type: EntryType): Look & { tint: 'in' | 'out' | 'accent' } {
  if (type === 'transfer') return { shape: ArrowLeftRight, tint: 'accent' };
  return isIncome(type) ? MONEY_IN : MONEY_OUT;
}

const USUAL: Record<EntryType | AccountKind | ItemKind, Look> = {
  sale: { shape: PICTURES.shoppingBag, tint: 'in' },
  otherIncome: { shape: PICTURES.coins, tint: 'in' },
  purchase: { shape: PICTURES.shoppingCart, tint: 'out' },
  expense: { shape: PICTURES.receipt, tint: 'out' },
  otherOutflow: { shape: PICTURES.banknote, tint: 'out' },
  transfer: directionOf('transfer'),
  wallet: { shape: PICTURES.wallet, tint: 'blue' },
  customer: { shape: PICTURES.user, tint: 'teal' },
  supplier: { shape: PICTURES.truck, tint: 'orange' },
  loan: { shape: PICTURES.landmark, tint: 'purple' },
  deposits: { shape: ClipboardList, tint: 'purple' },
  savings: { shape: PICTURES.users, tint: 'pink' },
  owner: { shape: PICTURES.house, tint: 'yellow' },
  writtenOff: { shape: Ban, tint: 'neutral' },
  letOff: { shape: Ban, tint: 'in' },
  stock: { shape: PICTURES.package, tint: 'blue' },
  asset: { shape: PICTURES.wrench, tint: 'brown' },
  service: { shape: PICTURES.handshake, tint: 'purple' },
};

export type Pictured = { icon?: string | null; colour?: string | null } & (
  { kind: AccountKind | ItemKind } | { type: EntryType }
);

/** The picture and colour of an account, item or category: its own, or the usual ones of its kind. */
export function lookOf(thing: Pictured): Look {
  const usual = USUAL['kind' in thing ? thing.kind : thing.type];
  const shape: IconShape | undefined = Object.hasOwn(PICTURES, thing.icon ?? '')
    ? PICTURES[thing.icon as PictureName]
    : undefined;
  return {
    shape: shape ?? usual.shape,
    tint: Object.hasOwn(PAINTS, thing.colour ?? '') ? (thing.colour as Paint) : usual.tint,
  };
}
