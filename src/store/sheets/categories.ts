import type { Category } from '@/books/records/category';
import { TRANSACTION_TYPES, type TransactionType } from '@/books/records/kinds';
import { wayOf, type Nature } from '@/files/sheets/columns';
import { remembered } from '@/files/sheets/remembered';
import { Vocabulary, wordsOf } from '@/files/sheets/vocabulary';
import { natureIn, TOPICS, topicsIn } from '@/files/sheets/words';
import type { Known } from './names';

/** Where an entry is filed. The category is found, or added, only when its id is asked for. */
export interface Filed {
  type: TransactionType;
  categoryId: () => string;
  open?: OpenCategory;
}

/** A new category whose type the file does not give, so that the user may. */
export interface OpenCategory {
  key: string;
  types: readonly TransactionType[];
}

export function typeFor(nature: Nature): TransactionType {
  return nature === 'in' ? 'sale' : nature === 'out' ? 'expense' : nature;
}

/** The bundled category for what has no other. Sales and purchases go under the book's first. */
const OTHERS: Partial<Record<TransactionType, string>> = {
  expense: 'otherCosts',
  otherIncome: 'otherIncome',
  otherOutflow: 'otherOutflow',
};

export function typesOfWay(way: number): readonly TransactionType[] {
  return way === 0 ? TRANSACTION_TYPES : way > 0 ? INCOME : OUTFLOW;
}
const [INCOME = [], OUTFLOW = []] = [1, -1].map((way) =>
  TRANSACTION_TYPES.filter((type) => wayOf(type) === way),
);

/** Finds an import's categories among the book's. */
export class Categories {
  /** What a text points to, the likeliest first: the book's own categories that it names, then what its words are about. */
  readonly inText: (text: string) => Filed[];
  readonly usual = remembered((type: TransactionType): Filed => {
    const first = this.known.ownCategories.find((each) => each.type === type);
    const preset = OTHERS[type];
    return preset || !first
      ? this.bundled(type, preset ?? (type === 'sale' ? 'sales' : 'goods'))
      : this.own(first);
  });

  private readonly owned: Map<string, Filed>;
  private readonly bundledOf = remembered((type: TransactionType) =>
    remembered((preset: string) => this.findBundled(type, preset)),
  );

  constructor(private readonly known: Known) {
    this.owned = new Map(known.ownCategories.map(({ id, type }) => [id, { type, categoryId: () => id }]));
    const inUse = new Map(known.ownCategories.flatMap((each) => (each.archived ? [] : [[each.id, each]])));
    const names = new Vocabulary([...inUse.keys()], (id) => {
      const { label, preset } = inUse.get(id) as Category;
      return preset === 'otherOutflow' ? [] : [known.namesOf(label, preset)];
    });
    this.inText = remembered((text) => {
      if (text === '') return [];
      const named = names.within(wordsOf(text)).found.map((id) => this.own(inUse.get(id) as Category));
      const about = topicsIn(text).map((topic) =>
        topic === 'goods' || topic === 'ownOrLent' || topic === 'notTrade'
          ? this.usual(TOPICS[topic])
          : this.bundled(TOPICS[topic], topic),
      );
      const nature = natureIn(text);
      const said = nature && this.usual(typeFor(nature));
      // "Sales" and "Goods" say less than "Transport" does, as in "transport of goods".
      const isBroad = ({ type }: Filed): boolean => type === 'sale' || type === 'purchase';
      return [
        ...named.filter((each) => !isBroad(each)),
        ...about.filter((each) => !isBroad(each)),
        ...named,
        ...about,
        ...(said ? [said] : []),
      ];
    });
  }

  /** The category of this name among some types, if the book has one. */
  named(label: string, types: readonly TransactionType[]): Filed | undefined {
    for (const type of types) {
      const found = this.known.categories.find(type, label);
      const own = found && this.owned.get(found.id);
      if (own) return own;
    }
    return undefined;
  }

  /** The category of this name and type, which is added if the book has none. */
  labelled(type: TransactionType, label: string, preset: string | null = null): Filed {
    const { categories } = this.known;
    return {
      type,
      categoryId: () =>
        categories.idOf(type, label, (id) => ({
          id,
          type,
          label,
          preset,
          order: 1000 + categories.added.length,
        })),
    };
  }

  bundled(type: TransactionType, preset: string): Filed {
    return this.bundledOf(type)(preset);
  }

  /** It may have been renamed, or the user may have made one of that name herself. */
  private findBundled(type: TransactionType, preset: string): Filed {
    const names = this.known.namesOf('', preset).slice(1);
    const found = this.known.ownCategories.find(
      (each) =>
        each.type === type &&
        ((each.purpose ?? each.preset) === preset ||
          names.some((name) => this.known.categories.find(type, name) === each)),
    );
    if (found?.archived && preset !== OTHERS[type]) return this.usual(type);
    return found ? this.own(found) : this.labelled(type, names[0] ?? preset, preset);
  }

  private own({ id }: Category): Filed {
    return this.owned.get(id) as Filed;
  }
}
