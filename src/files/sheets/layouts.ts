import CRC32 from 'crc-32';
import { concatenated, groupBy } from '@/books/collections';
import type { Pause } from '@/books/steps';
import { wayOf, type Nature, type Subject } from './columns';
import { monthNamed } from './dates';
import type { FoundTable } from './findTables';
import { guessColumns, type Guess } from './guessColumns';
import { sensesOf } from './headers';
import type { Shape } from './openColumns';
import { Profile } from './profile';
import type { Cell } from './table';
import { wordsOf } from './vocabulary';
import { natureIn, natureOfHeading } from './words';

/** The columns that some tables share, such as the tabs of twelve months. A choice made by hand holds for all of them. */
export interface Layout extends Shape, Guess {
  /** The same for next month's file. */
  key: string;
  /** What a title says that all the rows are. */
  heading?: Nature;
  /** What its rows probably are, where nothing else says so. */
  hint?: Nature;
  /** The first cell of each column. */
  examples: (Cell | undefined)[];
}

export interface Table extends Pick<FoundTable, 'tab' | 'titles' | 'width' | 'rows'> {
  layout: Layout;
}

function firstOf(
  texts: readonly string[],
  natureOf: (text: string) => Nature | undefined,
): Nature | undefined {
  return texts.map(natureOf).find(Boolean);
}

function hintOfHeaders(headers: readonly string[]): Nature | undefined {
  const senses = headers.map((header) => sensesOf(header, 'transactions')[0]?.value);
  const [customer, supplier] = [senses.includes('customer'), senses.includes('supplier')];
  return natureIn(headers.join(' , ')) ?? (customer === supplier ? undefined : customer ? 'sale' : 'out');
}

export async function withLayouts(
  found: readonly FoundTable[],
  subject: Subject,
  fileName: string,
  pause: Pause,
): Promise<Table[]> {
  const namesOf = ({ titles, tab }: FoundTable): string[] => [...titles].reverse().concat(tab);
  const described = found.map((table, order) => {
    const headers = table.places.map((place) => table.headers[place] ?? '');
    const names = namesOf(table);
    const heading = firstOf(names, natureOfHeading);
    // A cash book has money in on one side and money out on the other.
    const beside = [found[order - 1], found[order + 1]].find(
      (other) => other?.headers === table.headers && other.places !== table.places,
    );
    const besideIs = beside && firstOf(namesOf(beside), natureOfHeading);
    const opposite = besideIs && (wayOf(besideIs) > 0 ? 'out' : 'in');
    const hint =
      heading ?? opposite ?? firstOf(names, natureIn) ?? natureIn(fileName) ?? hintOfHeaders(headers);
    const words = table.places.flatMap((place) => {
      const named = wordsOf(`${table.groups[place] ?? ''} ${table.headers[place] ?? ''}`).filter(
        (word) => !/^\d/.test(word) && !monthNamed(word),
      );
      return named.length > 0 || table.headers.length === 0 ? `${place} ${named.join(' ')}` : [];
    });
    const key = (CRC32.str(JSON.stringify([subject, words, heading, hint])) >>> 0).toString(36);
    return { table, key, heading, hint };
  });
  const layouts = new Map<string, Layout>();
  for (const [key, alike] of groupBy(described, (each) => each.key)) {
    const { table, heading, hint } = alike.reduce((widest, next) =>
      next.table.places.length > widest.table.places.length ? next : widest,
    );
    const { places, sharedDate, headers, groups } = table;
    const shape = { places, sharedDate, headers, groups };
    const profile = new Profile(concatenated(alike.map((each) => each.table.rows)));
    // Sampling a column that is nearly empty reads every row.
    for (const place of places) {
      profile.cells(place);
      await pause(1);
    }
    const guess = guessColumns(subject, shape, profile, heading);
    layouts.set(key, {
      ...shape,
      ...guess,
      key,
      heading,
      hint,
      examples: guess.columns.map((_, place) => profile.cells(place)[0]),
    });
  }
  return described.map(({ table: { tab, titles, width, rows }, key }) => ({
    tab,
    titles,
    width,
    rows,
    layout: layouts.get(key) as Layout,
  }));
}
