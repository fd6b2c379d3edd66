import { wayOfColumn, type Column } from './columns';
import type { FoundTable } from './findTables';
import type { Sense } from './headers';
import type { Profile } from './profile';

/** What each column is taken for so far, by its place. */
export type Senses = (Sense | undefined)[];
export type Shape = Pick<FoundTable, 'places' | 'sharedDate' | 'headers' | 'groups'>;

/** A table's columns while their meanings are being settled. */
export class OpenColumns {
  constructor(
    protected readonly senses: Senses,
    protected readonly shape: Shape,
    protected readonly profile: Profile,
  ) {}

  where(...wanted: (Sense | undefined)[]): number[] {
    return this.shape.places.filter((place) => wanted.includes(this.senses[place]));
  }

  give(sense: Sense, column: Column): void {
    for (const place of this.where(sense)) this.senses[place] = column;
  }

  protected figures(...wanted: (Sense | undefined)[]): number[] {
    return this.where(...wanted).filter(
      (place) =>
        this.profile.holdsAmounts(place) || (this.senses[place] && this.profile.numbers(place) > 0.5),
    );
  }

  /** The columns of money that goes this way, or either. */
  protected directed(way?: number): number[] {
    return this.shape.places.filter((place) => {
      const own = wayOfColumn(this.senses[place]);
      return own !== 0 && own === (way ?? own);
    });
  }
}
