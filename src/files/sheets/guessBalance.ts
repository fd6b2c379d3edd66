import { sum } from '@/books/numbers/money';
import { holdsEntries, NATURE_OF, wayOf, type Column } from './columns';
import { OpenColumns } from './openColumns';
import { fits, RunningBalance, type Step } from './runningBalance';
import type { Row } from './table';

/** Finds a table's running balance, and takes from it what the headers leave open. */
export class BalanceColumn extends OpenColumns {
  /** The column that follows the rows is the running balance, and it tells which of Debit and Credit is money in. */
  followBalance(sides: readonly number[]): void {
    const { senses } = this;
    const fitting = (place: number): Step<unknown>[] => this.steps(place).filter(fits);
    const unnamed = this.figures(undefined, 'wallet', 'derived').find((place) => this.isBalance(place));
    const balance = this.where('balance')[0] ?? unnamed;
    if (balance === undefined) return;
    senses[balance] = 'balance';
    const withFees = fitting(balance).length;
    for (const place of this.where('fee')) {
      senses[place] = undefined;
      if (fitting(balance).length <= withFees) senses[place] = 'fee';
    }
    const votes = fitting(balance).map(
      ({ net, change, assumed }) => Math.sign(net * change) * (assumed ? 1 : 2),
    );
    if (sum(votes) >= 0) return;
    for (const place of sides)
      if (holdsEntries(senses[place])) senses[place] = senses[place] === 'moneyIn' ? 'moneyOut' : 'moneyIn';
  }

  /** With no known header at all, a running balance can still tell the two columns before it apart. */
  findByBalance(): number[] {
    const { senses } = this;
    const open = this.figures(undefined, 'balance');
    if (senses.some(holdsEntries) || open.length < 2 || open.length > 3) return [];
    const [balance, sides] = [
      this.where('balance')[0] ?? open[open.length - 1] ?? 0,
      open.filter((place) => senses[place] !== 'balance').slice(0, open.length - 1),
    ];
    sides.forEach(
      (place, side) => (senses[place] = sides.length === 1 ? 'amount' : side === 0 ? 'moneyIn' : 'moneyOut'),
    );
    if (this.isBalance(balance)) return sides.length === 1 ? [] : sides;
    for (const place of sides) senses[place] = undefined;
    return [];
  }

  /** With no header to say so, a few steps that fit by chance are not enough. */
  private isBalance(place: number): boolean {
    const steps = this.steps(place);
    return (
      steps.filter(({ assumed }) => !assumed).length > 1 && steps.filter(fits).length >= 0.8 * steps.length
    );
  }

  private steps(balance: number): Step<unknown>[] {
    const { profile, senses } = this;
    const figure = (row: Row, place: number): number => {
      const [value, nature] = [profile.value(row, place) ?? 0, NATURE_OF[senses[place] as Column]];
      return nature ? wayOf(nature) * Math.abs(value) : value;
    };
    const [amounts, directed] = [this.where('amount'), this.directed()];
    const rows = profile.rows.map((row) => {
      const total = (places: number[]): number => sum(places.map((place) => figure(row, place)));
      const divided = directed.some((place) => senses[place] !== 'fee' && profile.value(row, place));
      return {
        net: total(directed),
        loose: divided ? 0 : total(amounts),
        balance: profile.value(row, balance),
      };
    });
    const running = new RunningBalance(rows);
    rows.forEach(running.follow);
    return running.steps(profile.newestFirst(senses.indexOf('date')));
  }
}
