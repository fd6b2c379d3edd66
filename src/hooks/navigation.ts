import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Day, DayRange } from '@/books/calendar/day';
import type { Entry, EntryKind, StockEntry } from '@/books/entries/entry';
import type { Thousandths } from '@/books/numbers/money';
import type { Role } from '@/books/postings/posting';
import { orderOfEntry } from '@/books/promises/orderIds';
import type { EntryType, TransactionType } from '@/books/records/kinds';
import type { TagLink } from '@/books/records/tag';
import type { Effect } from '@/books/stock/movement';
import type { Subject } from '@/files/sheets/columns';

export type TabName = 'Home' | 'Accounting' | 'Inventory' | 'Plan' | 'Settings';

/** The screens that one feature opens in another. A feature adds its private ones in its `screens.ts`. */
export interface Routes {
  Tabs: { screen: TabName } | undefined;
  TransactionForm:
    | {
        /** Edits this entry. */
        entryId?: string;
        /** Starts a new one, dated today, from this entry. */
        againId?: string;
        /** Goes on with one that was being typed when the app was closed. */
        draftId?: string;
        type?: TransactionType;
        itemId?: string;
        quantity?: Thousandths;
        accountId?: string;
        tag?: TagLink;
      }
    | undefined;
  Receipt: { entryId: string };
  /** Any amounts as notes and coins. */
  AsCash: { lines: { label: string; amount: Thousandths }[] };
  /** The entries behind a figure. */
  Entries: {
    title: string;
    range: DayRange;
    types?: EntryType[];
    role?: Role;
    categoryId?: string;
    itemId?: string;
    tagId?: string;
    outsideLots?: boolean;
    flows?: string[];
    weekdayOf?: Day;
  };
  /** Wallets, loans, savings and the owner's pocket. */
  Money: undefined;
  Debts: { side: 'owedToMe' | 'iOwe' };
  Account: { accountId: string };
  ComingUp: undefined;
  Orders: undefined;
  /** `entry` is the one that led here. */
  Order: { orderId: string; entry?: Pick<Entry, 'id' | 'kind'> };
  OrderForm: { orderId: string } | undefined;
  TransferForm: { entryId?: string; againId?: string; fromId?: string; toId?: string; amount?: Thousandths };
  RefundForm: { entryId: string } | { againId: string } | { originalId: string };
  WriteOffForm: { entryId: string } | { accountId: string };
  /** Closes the day, starting with a count of `walletId`; or edits the day that `entryId` closed. */
  CloseDay: { walletId?: string; entryId?: string } | undefined;
  Item: { itemId: string };
  /** Edits `itemId`, or adds an item: as `newId` if that is given, or as the equipment that `purchaseId` bought. */
  ItemForm: { itemId?: string; newId?: string; purchaseId?: string } | undefined;
  DisposalForm: { entryId: string } | { againId: string } | { itemId: string };
  /** The movements of one item behind a figure. A sign of −1 shows what left the shelf as a cost. */
  Movements: {
    itemId: string;
    range: DayRange;
    effects?: Effect[];
    soldAs?: string;
    label: string;
    sign: 1 | -1;
  };
  StockCount: undefined;
  ShelfValueForm: { entryId: string } | undefined;
  /** This month's lots and activities. */
  Tags: undefined;
  ShoppingList: undefined;
  /** What was really earned this month: where Home's Profit leads. */
  Story: undefined;
  Reports: undefined;
  ShareSummary: undefined;
  ShareStarter: undefined;
  RecentlyDeleted: undefined;
  /** The preview of the file in `usePickedFile`. */
  Import: { subject: Subject };
}

export type RouteParams = { [Name in keyof Routes]: Routes[Name] };

export type Loader = () => Promise<{ default: ComponentType }>;

/** A feature's screens, each loaded when first opened. A `form` opens as a modal screen. */
export type Screens = { [Name in keyof Routes]?: { load: Loader; form?: boolean } };

export function useGo(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}

export function useParams<Name extends keyof Routes>(): Routes[Name] {
  return useRoute().params as Routes[Name];
}

const FORM_OF = {
  sale: 'TransactionForm',
  purchase: 'TransactionForm',
  expense: 'TransactionForm',
  otherIncome: 'TransactionForm',
  otherOutflow: 'TransactionForm',
  dayTotal: 'CloseDay',
  transfer: 'TransferForm',
  writeOff: 'WriteOffForm',
  refund: 'RefundForm',
  supplierReturn: 'RefundForm',
  dispose: 'DisposalForm',
  shelfValue: 'ShelfValueForm',
} as const satisfies Record<Exclude<EntryKind, StockEntry['kind']>, keyof Routes>;

export function formOf(kind: EntryKind): (typeof FORM_OF)[keyof typeof FORM_OF] | undefined {
  return FORM_OF[kind as keyof typeof FORM_OF];
}

/** Opens an entry in the form or the order that made it, and says whether it has one: a stock entry is edited on its item's page. */
export function useOpenEntry(): (entry: Pick<Entry, 'id' | 'kind'>) => boolean {
  const go = useGo();
  return ({ id, kind }) => {
    const [form, orderId] = [formOf(kind), orderOfEntry(id)];
    if (form && orderId) go.navigate('Order', { orderId, entry: { id, kind } });
    else if (form) go.navigate(form, { entryId: id });
    return form !== undefined;
  };
}
