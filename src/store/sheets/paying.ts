import { ACCOUNT_KINDS, BUILT_IN, isOutside, type AccountKind, type PersonKind } from '@/books/records/kinds';
import { searchKey } from '@/books/search';
import { LeftOut, shortened, type TableCells } from '@/files/sheets/cells';
import type { Column } from '@/files/sheets/columns';
import type { Row } from '@/files/sheets/table';
import { remembered } from '@/files/sheets/remembered';
import { ACCOUNT_KIND_WORDS, natureIn, paymentIn, walletNameIn } from '@/files/sheets/words';
import type { Known } from './names';

/** How something was paid. With no wallet, the sheet does not say. */
export interface Way {
  onCredit?: boolean;
  walletId?: string;
}

const UNSAID: Way = {};
/** More different words than this, and the column does not name wallets. */
const MAX_NEW_WALLETS = 12;

/** M-Pesa, MPESA and M Pesa are one wallet. */
const looseKey = (name: string): string => searchKey(name).replace(/[\s.'_-]/g, '');

/** Finds an import's wallets and people among the book's. */
export class Accounts {
  private readonly wallets = new Map<string, string>();

  constructor(private readonly known: Known) {
    for (const { id, name, preset } of [...known.wallets].reverse())
      for (const each of known.namesOf(name, preset)) this.wallets.set(looseKey(each), id);
  }

  knownWallet(text: string): string | undefined {
    return this.wallets.get(looseKey(text)) ?? this.wallets.get(looseKey(walletNameIn(text)));
  }

  /** The id of the account of this kind and name, which is added if the book has none. */
  idOf(kind: AccountKind, name: string): string {
    if (kind !== 'loan' && kind !== 'savings' && kind !== 'deposits' && (name === '' || isOutside(kind)))
      return BUILT_IN[kind];
    const found =
      this.known.accounts.find(kind, name)?.id ??
      (kind === 'wallet' ? this.wallets.get(looseKey(name)) : undefined);
    const id = found ?? this.known.accounts.idOf(kind, name, (newId) => ({ id: newId, kind, name }));
    if (kind === 'wallet' && !found) this.wallets.set(looseKey(name), id);
    return id;
  }

  person(kind: PersonKind, name: string): string | undefined {
    return this.known.accounts.find(kind, name)?.id;
  }
}

/** Reads from a table's rows how each was paid, and who it was with. */
export class Paying {
  private readonly kindOf = remembered(
    (text: string) => ACCOUNT_KIND_WORDS.exactly(text) ?? ACCOUNT_KINDS.find((kind) => kind === text),
  );
  private readonly readers: ((row: Row) => Way)[];
  private readonly ofHeader: (place: number) => Way;

  constructor(
    private readonly cells: TableCells,
    private readonly accounts: Accounts,
  ) {
    const { layout, columns, rows } = cells.table;
    const readerOf = (place: number): ((text: string) => Way) => {
      // As a type, "Credit" by itself is a direction.
      if (columns[place] === 'type')
        return (text) => (/\s/.test(text) && paymentIn(text) === 'credit' ? { onCredit: true } : UNSAID);
      const texts = [...new Set(rows.map((row) => String(row.cells[place] ?? '')))].slice(0, 100);
      const namesWallets =
        columns[place] === 'payment' && texts.filter((text) => !paymentIn(text)).length <= MAX_NEW_WALLETS;
      const yesIsCredit = paymentIn(layout.headers[place] ?? '') === 'credit';
      return (text) => this.wayIn(text, namesWallets, yesIsCredit);
    };
    this.readers = cells
      .placesOf((column) => /^(payment|status|type)$/.test(column))
      .map((place) => {
        const read = remembered(readerOf(place));
        return (row) => read(String(row.cells[place] ?? ''));
      });
    this.ofHeader = remembered((place) => {
      const header = layout.headers[place] ?? '';
      // Beside Debit, Credit is a direction.
      const isSide = columns[place] === 'moneyIn' || columns[place] === 'moneyOut';
      const way = this.wayIn(header, false, false);
      return way.onCredit &&
        ((isSide && !natureIn(layout.groups[place] ?? '')) || paymentIn(header) !== 'credit')
        ? UNSAID
        : way.onCredit || way.walletId
          ? way
          : this.groupWay(place);
    });
  }

  wayOf(row: Row, place: number): Way {
    let way = this.ofHeader(place);
    for (let order = 0; order < this.readers.length; order += 1) {
      const said = this.readers[order]?.(row) ?? UNSAID;
      if (said !== UNSAID)
        way =
          way === UNSAID
            ? said
            : { onCredit: way.onCredit || said.onCredit, walletId: said.walletId ?? way.walletId };
    }
    return way;
  }

  /** The name that the row gives for its customer or supplier. One column may serve for both. */
  personIn(row: Row, kind: PersonKind): string {
    return (
      this.cells.text(row, kind, 60) ||
      this.cells.text(row, kind === 'customer' ? 'supplier' : 'customer', 60)
    );
  }

  /** The account that two columns name, as the app's own export has them; undefined if both are empty. */
  namedAccount(
    row: Row,
    nameColumn: Column,
    kindColumn: Column,
    usual: AccountKind | undefined,
  ): string | LeftOut | undefined {
    const name = this.cells.text(row, nameColumn, 60);
    const kindText = this.cells.text(row, kindColumn);
    if (name === '' && kindText === '') return undefined;
    const kind = kindText === '' ? usual : this.kindOf(kindText);
    if (!kind || (name === '' && (kind === 'loan' || kind === 'savings' || kind === 'deposits')))
      return new LeftOut('account', name);
    return this.accounts.idOf(kind, name);
  }

  /** Cash over In and Out. */
  private groupWay(place: number): Way {
    const way = this.wayIn(this.cells.table.layout.groups[place] ?? '', false, false);
    return way.walletId ? way : UNSAID;
  }

  private wayIn(text: string, namesWallets: boolean, yesIsCredit: boolean): Way {
    const word = paymentIn(text);
    if (word === 'credit' || word === 'pending' || word === (yesIsCredit ? 'yes' : 'no'))
      return { onCredit: true };
    const known = text !== '' && this.accounts.knownWallet(text);
    if (known) return { walletId: known };
    if (word === 'cash') return { walletId: BUILT_IN.wallet };
    const isName =
      word === 'wallet' || (!word && namesWallets && /[a-z]{2}/i.test(text) && !/\d{3}/.test(text));
    return isName ? { walletId: this.accounts.idOf('wallet', shortened(walletNameIn(text), 60)) } : UNSAID;
  }
}
