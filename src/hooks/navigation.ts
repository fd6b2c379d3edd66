import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Day, DayRange } from '@/books/calendar/day';
import type { Thousandths } from '@/books/numbers/money';
import type { EntryType, ItemKind, Origin, TransactionType } from '@/books/records/kinds';
import type { Entry } from '@/books/records/records';
import type { Effect } from '@/books/stock/movement';
import type { Subject } from '@/files/sheets/columns';

export type TabName = 'Home' | 'Accounting' | 'Inventory' | 'Plan' | 'Settings';

/** The screens that one feature opens in another. A feature adds its private ones in its `screens.ts`. */
export interface Routes {
  Tabs: { screen: TabName } | undefined;
  TransactionForm:
    | {
        /** Edits this entry, with the rest of its basket. */
        entryId?: string;
        /** Starts a new one, dated today, from this entry. */
        againId?: string;
        type?: TransactionType;
        itemId?: string;
        quantity?: Thousandths;
        accountId?: string;
        dayTotal?: boolean;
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
    origin?: Origin;
    categoryId?: string;
    itemId?: string;
    flows?: string[];
    weekdayOf?: Day;
  };
  /** Wallets, loans, savings and the owner's pocket. */
  Money: undefined;
  Debts: { side: 'owedToMe' | 'iOwe' };
  Account: { accountId: string };
  TransferForm: { entryId?: string; againId?: string; fromId?: string; toId?: string; amount?: Thousandths };
  RefundForm: { entryId: string } | { againId: string } | { saleId: string };
  CloseDay: { walletId: string } | undefined;
  Item: { itemId: string };
  /** Edits `itemId`, or adds an item, as `newId` if that is given. */
  ItemForm: { itemId?: string; newId?: string; kind?: ItemKind; name?: string } | undefined;
  DisposalForm: { entryId: string } | { againId: string } | { itemId: string };
  /** The movements of one item behind a figure. A sign of −1 shows what left the shelf as a cost. */
  Movements: { itemId: string; range: DayRange; effects?: Effect[]; label: string; sign: 1 | -1 };
  StockCount: { afterPlainSales: true } | undefined;
  ShoppingList: undefined;
  /** What was really earned this month: where Home's Profit leads. */
  Story: undefined;
  Reports: undefined;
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
  transaction: 'TransactionForm',
  dayTotal: 'TransactionForm',
  transfer: 'TransferForm',
  refund: 'RefundForm',
  disposal: 'DisposalForm',
} as const satisfies Record<Origin, keyof Routes>;

/** Opens an entry in the form that made it. */
export function useOpenEntry(): (entry: Pick<Entry, 'id' | 'origin'>) => void {
  const go = useGo();
  return ({ id, origin }) => go.navigate(FORM_OF[origin], { entryId: id });
}
