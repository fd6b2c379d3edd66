import { ONE, sum } from '@/books/numbers/money';
import { columnFor, holdsEntries, NATURE_OF, wayOf, wayOfColumn, type Column, type Nature } from './columns';
import { BalanceColumn } from './guessBalance';
import { PARTLY, sensesOf, withoutCurrency, type Sense } from './headers';
import { OpenColumns, type Senses, type Shape } from './openColumns';
import type { Profile } from './profile';
import type { Row } from './table';
import { wordsOf } from './vocabulary';
import { labelIn, natureIn, paymentIn, TOPICS, topicsIn } from './words';

/** Settles which columns of figures are entries, from the other columns and from what the figures add up to. */
class MoneyColumns extends OpenColumns {
  /** Columns that are not used because another holds their sum, or their parts. */
  readonly explained: number[] = [];

  /** Receipts over Cash and Bank makes both of them money in. */
  takeGroups(): void {
    for (const place of this.shape.places) {
      if (this.shape.headers[place]?.startsWith(this.shape.groups[place] ?? '')) continue;
      const nature = natureIn(this.shape.groups[place] ?? '') ?? this.sideOf(this.shape.groups[place] ?? '');
      const open = [undefined, 'amount', 'wallet', 'topic', 'cost', 'creditSide'].includes(
        this.senses[place],
      );
      if (nature && open && this.profile.numbers(place, this.shape.headers[place] ? 1 : 0) >= 0.5)
        this.senses[place] = columnFor(nature);
    }
  }

  /** With a quantity and a price, the amount is the column that is their product, whatever each is called. */
  findProduct(): void {
    const { senses, profile } = this;
    const open = this.figures(undefined, 'amount');
    const [quantity, price] = [senses.indexOf('quantity'), senses.indexOf('unitPrice')];
    const totals = [...open, ...this.where('sales', 'purchases', 'moneyIn', 'moneyOut', 'expenses')];
    for (const many of quantity >= 0 ? [quantity] : price >= 0 ? [...open, ...this.where('sales')] : [])
      for (const each of price >= 0 ? [price] : [...open, ...this.where('cost')])
        for (const total of totals) {
          const product = (row: Row): number =>
            ((profile.value(row, many) ?? 0) * (profile.value(row, each) ?? 0)) / ONE;
          if (new Set([many, each, total]).size < 3 || !profile.follows(total, product)) continue;
          // "Total spent" on a till's lines is what the customer spent, so the owner is asked.
          if (senses[total] === 'moneyOut' && this.isPartlyNamed(total) && this.directed().length === 1)
            senses[total] = 'amount';
          // Gross sales are the product too, where the amount is what is left after a discount.
          if (quantity >= 0 && price >= 0 && senses.some(holdsEntries)) return;
          [senses[many], senses[each], senses[total]] = ['quantity', 'unitPrice', senses[total] ?? 'amount'];
          return;
        }
  }

  /** "Gross income" beside each row's larger Total is only a share of it. */
  dropShare(): void {
    const [[part, another], [whole]] = [this.directed(1), this.where('amount')];
    if (part === undefined || another !== undefined || whole === undefined) return;
    const size = (row: Row, place: number): number => Math.abs(this.profile.value(row, place) ?? 0);
    const isLess = (row: Row): boolean => size(row, part) < size(row, whole) && size(row, part) > 0;
    const rows = this.profile.rows.filter((row) => size(row, whole) > 0);
    if (
      this.directed(-1).length === 0 &&
      this.isPartlyNamed(part) &&
      rows.length > 0 &&
      rows.every(isLess) &&
      !this.partsOf(whole, Math.sign(part - whole))
    )
      this.senses[part] = undefined;
  }

  /** A column that adds up its neighbours must not come in beside them. */
  findRowTotals(): void {
    const { senses, profile } = this;
    const saysTotal = (place: number): boolean => labelIn(this.shape.headers[place] ?? '') === 'total';
    // Beside columns of costs, "Total costs" is their sum, and not what some goods had cost.
    if (this.where('topic').length + this.directed(-1).length > 1)
      for (const place of this.where('cost').filter(saysTotal)) senses[place] = 'moneyOut';
    for (const place of this.shape.places.filter((each) => holdsEntries(senses[each]))) {
      const total = senses[place] as Column;
      const [nature, isTotal] = [NATURE_OF[total], saysTotal(place)];
      if (!holdsEntries(total) || (nature && !isTotal)) continue;
      const parts = [-1, 1].map((step) => this.partsOf(place, step)).find(Boolean) ?? [];
      const named = parts.every(
        (part) => holdsEntries(senses[part]) || /^(wallet|topic|creditSide)$/.test(senses[part] ?? ''),
      );
      const isCosts = nature ? wayOf(nature) < 0 : parts.some((part) => senses[part] === 'topic') && named;
      if (
        parts.length > 0 &&
        (named || isCosts) &&
        !parts.some((part) => senses[part] === 'derived' || senses[part] === 'fee')
      ) {
        for (const part of parts)
          if (!holdsEntries(senses[part])) senses[part] = nature || !isCosts ? total : 'expenses';
        // It stays for the rows that are not divided among them.
        const undivided = profile.rows.some(
          (row) => profile.value(row, place) && !parts.some((part) => profile.value(row, part)),
        );
        if (total === 'amount' && undivided && parts.every((part) => senses[part] !== 'amount')) continue;
        senses[place] = undefined;
        this.explained.push(place);
      } else if (parts.length > 0) {
        for (const part of parts) senses[part] = undefined;
        this.explained.push(...parts);
      } else if (
        isTotal &&
        this.directed(nature && wayOf(nature)).some((other) => other !== place && senses[other] !== 'fee')
      ) {
        // A day's net is no entry, and neither is a total that has more in it than the columns show.
        senses[place] = undefined;
      }
    }
  }

  /** Gives a role to each column whose header leaves it open. */
  settleOpenHeaders(): void {
    const { senses } = this;
    const has = (...wanted: Sense[]): boolean => this.where(...wanted).length > 0;
    const [amount, paired] = [has('amount'), has('debit') || has('moneyOut')];
    const named = (place: number, sense: Sense): boolean =>
      sensesOf(this.shape.headers[place] ?? '', 'transactions').some(({ value }) => value === sense);
    // Beside an amount, and with nothing opposite it, "Received" is how much of it was paid.
    const [received, ...others] = this.directed();
    if (
      amount &&
      received !== undefined &&
      others.length === 0 &&
      !has('paid', 'debit', 'creditSide') &&
      named(received, 'paid')
    )
      senses[received] = 'paid';
    for (const place of this.where('creditSide'))
      senses[place] =
        paired || !(amount || has('wallet') || this.directed(1).length > 0) ? 'moneyIn' : 'wallet';
    this.give('debit', 'moneyOut');
    if (!amount && !has('unitPrice'))
      this.give(
        'paid',
        this.directed(1).length > 0
          ? has('customer') && this.directed(-1).length === 0
            ? 'paid'
            : 'moneyOut'
          : 'amount',
      );
    const goods =
      has('quantity', 'item') &&
      (this.directed(1).length > 0 || this.where('unitPrice').some((place) => !named(place, 'cost')));
    if (!amount && !goods) this.give('cost', 'moneyOut');
    if (!has('amount', 'unitPrice')) {
      const costs = has('topic') || this.directed(-1).length > 0;
      if (this.directed(1).length === 0)
        this.give(
          'wallet',
          costs ||
            this.where('wallet').some((place) => paymentIn(this.shape.headers[place] ?? '') === 'credit')
            ? 'sales'
            : 'amount',
        );
      if (!has('quantity') && (this.where('topic').length > 1 || this.directed().length > 0))
        for (const place of this.where('topic')) senses[place] = this.columnOfTopic(place);
    }
    if (senses.some((sense) => holdsEntries(sense) && sense !== 'fee') || has('unitPrice')) return;
    const [only, second] = this.figures(
      undefined,
      'fee',
      'topic',
      ...(has('item') ? [] : ['quantity' as const]),
    );
    if (only !== undefined && second === undefined)
      senses[only] = senses[only] === 'topic' ? 'expenses' : 'amount';
  }

  /** Beside columns that give their direction, an amount repeats them. One that does not is money of its own. */
  settleAmountBeside(): void {
    const { senses, profile } = this;
    const directed = this.directed().filter((place) => senses[place] !== 'fee');
    for (const place of directed.length > 0 ? this.where('amount') : []) {
      const parts = (row: Row): number[] =>
        directed.map((part) => wayOfColumn(senses[part]) * Math.abs(profile.value(row, part) ?? 0));
      const repeats = [sum, (values: number[]): number => sum(values.map(Math.abs))].some((add) =>
        profile.follows(place, (row) =>
          parts(row).some(Boolean) ? add(parts(row)) : (profile.value(row, place) ?? 0),
        ),
      );
      const before =
        profile.numbers(place - 1) < 0.3 && senses[place - 1] !== 'type'
          ? natureIn(this.shape.headers[place - 1] ?? '')
          : undefined;
      if (before) senses[place] = columnFor(before);
      else if (!repeats && profile.cells(place).length > 0) senses[place] = undefined;
    }
  }

  /** The same sales in a second currency, or before tax, are not more sales. */
  dropRestated(): void {
    const seen = new Set<string>();
    for (const place of this.directed()) {
      const words = wordsOf(this.shape.headers[place] ?? '');
      const key = [this.shape.groups[place], ...withoutCurrency(words)].join(' ');
      const twins = this.where(this.senses[place] as Sense).length > 1;
      const derived = sensesOf(words.join(' '), 'transactions').some(({ value }) => value === 'derived');
      if (twins && (derived || (seen.has(key) && withoutCurrency(words).length < words.length)))
        this.senses[place] = undefined;
      seen.add(key);
    }
  }

  private isPartlyNamed(place: number): boolean {
    return sensesOf(this.shape.headers[place] ?? '', 'transactions').every(({ rank }) => rank >= PARTLY);
  }

  /** A loan may be money in or money out, so that is left to the user. */
  private columnOfTopic(place: number): Column | undefined {
    const types = topicsIn(this.shape.headers[place] ?? '').map((topic) => TOPICS[topic]);
    return types[0] && types.every((type) => wayOf(type) < 0) ? columnFor(types[0]) : undefined;
  }

  private sideOf(group: string): Nature | undefined {
    const [sense] = sensesOf(group, 'transactions').filter(
      ({ value }) => value in NATURE_OF || value === 'debit' || value === 'creditSide',
    );
    return sense && (NATURE_OF[sense.value as Column] ?? (sense.value === 'debit' ? 'out' : 'in'));
  }

  /** The two or more columns next to this one that add up to it. */
  private partsOf(total: number, step: number): number[] | undefined {
    const { profile, senses } = this;
    const isPart = (place: number): boolean =>
      this.shape.places.includes(place) &&
      profile.numbers(place, 1) >= 0.5 &&
      !/^(quantity|unitPrice|balance|paid|date|number|other|discount)$/.test(senses[place] ?? '');
    let found: number[] | undefined;
    const parts: number[] = [];
    for (let place = total + step; isPart(place); place += step) {
      parts.push(place);
      const adds = profile.follows(total, (row) => sum(parts.map((part) => profile.value(row, part) ?? 0)));
      // A column that is empty so far is a part too.
      if (parts.length > 1 && adds && (!found || profile.cells(place).length < profile.rows.length / 4))
        found = [...parts];
    }
    return found;
  }
}

/** Changes `senses`, and gives the columns that are accounted for though they are not used. */
export function settleMoney(senses: Senses, shape: Shape, profile: Profile, heading?: Nature): number[] {
  // The app's own export needs no guessing.
  if (senses.includes('refundOf')) return [];
  const columns = new MoneyColumns(senses, shape, profile);
  const balance = new BalanceColumn(senses, shape, profile);
  columns.takeGroups();
  const sides = columns.where('debit', 'creditSide');
  columns.findProduct();
  columns.dropShare();
  columns.findRowTotals();
  const found =
    columns.where('debit', 'creditSide', 'wallet', 'topic', 'cost', 'paid').length === 0
      ? balance.findByBalance()
      : [];
  columns.settleOpenHeaders();
  columns.settleAmountBeside();
  columns.dropRestated();
  balance.followBalance([...sides, ...found]);
  if (
    heading &&
    !senses.includes('type') &&
    !senses.some((sense) => sense && sense !== 'fee' && sense in NATURE_OF)
  )
    columns.give('amount', columnFor(heading));
  return columns.explained;
}
