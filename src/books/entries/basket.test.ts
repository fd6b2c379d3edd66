import { k } from '@test/testBook';
import { seededRandom } from '../random';
import { isMeasured } from '../records/measures';
import { changeGiven, transactionTotal } from './amounts';
import {
  asDiscount,
  excessOf,
  withFactor,
  withHigherPrices,
  withOneMore,
  withOtherThings,
  withoutOne,
  withTotal,
  withTotalInLines,
} from './basket';
import { draftTotal, newDraft, nextDraft, shownTotal } from './draft';
import { asSold, changeLine, faultOf } from './draftLine';
import { handedOver, onCredit, stillToPay, usualDueDays, withPart, withRestLetOff } from './draftPayment';
import { toTransaction } from './fromDraft';

const item = (id: string, price?: number, unit = '') => ({
  id,
  name: id,
  kind: 'stock',
  unit,
  salePrice: price ? k(price) : null,
  pack: null,
  costValue: 0,
  costQuantity: k(1),
});
const [soap, sugar, tea, salt] = [item('soap', 350), item('sugar', 165, 'kg'), item('tea'), item('salt')];

const sale = (...steps) =>
  steps.reduce((draft, step) => ({ ...draft, ...step(draft) }), newDraft('sale', '2026-03-31', 'cash'));
const tap = (thing) => (draft) => withOneMore(draft, thing, 2);
const type = (total: number) => (draft) => withTotal(draft, k(total), 2);
const countIn = (total: number) => (draft) => ({ ...type(total)(draft), counted: true });
const part = (wallet: string, amount: number) => (draft) => withPart(draft, wallet, k(amount));
const price = (place: number, amount: number) => (draft) => {
  const lines = draft.lines.with(place, changeLine(draft.lines[place], { amount: k(amount) }, 2));
  return { lines, ...asDiscount({ ...draft, lines }) };
};
const saved = (draft) => toTransaction(withTotalInLines(draft, 2), 'sales');

test.each([
  ['notes that were counted in first', [countIn(1000), tap(soap), tap(soap)], 700],
  ['notes for an item with no price', [countIn(1000), tap(tea), tap(tea)], 1000],
  ['an amount typed before its items', [type(1000), tap(soap), tap(soap)], 1000],
  ['items that pass the amount typed before them', [type(1000), tap(soap), tap(soap), tap(soap)], 1050],
  ['a total typed before its prices', [tap(tea), tap(salt), type(1500), price(0, 500), price(1, 1000)], 1500],
  ['a total that leaves one price to be worked out', [tap(soap), tap(tea), type(400)], 400],
  ['a new total over an old discount', [tap(sugar), tap(sugar), () => ({ discount: k(30) }), type(310)], 310],
  ['one more item after haggling', [tap(soap), tap(sugar), type(500), tap(soap)], 850],
])('with %s, the large figure is what is saved', (_, steps, total) => {
  const draft = sale(...steps);
  expect([shownTotal(draft), transactionTotal(saved(draft))]).toEqual([k(total), k(total)]);
});

test('sugar for 20 takes that much off the shelf, unless she has said how much', () => {
  const line = (...steps) => saved(sale(...steps)).lines[0];
  const forTwenty = { quantity: 121, unitPrice: k(165), amount: k(20) };
  expect(line(tap(sugar), type(2), type(20))).toMatchObject(forTwenty);
  expect(line(type(20), tap(sugar))).toMatchObject(forTwenty);
  expect(
    line(tap(soap), tap(sugar), price(1, 20), (draft) => withoutOne(draft, draft.lines[0], 2)),
  ).toMatchObject(forTwenty);
  expect(line(tap(sugar), type(20), tap(sugar))).toMatchObject({ quantity: 1121, amount: k(185) });
  expect(line(tap(sugar), (draft) => withFactor(draft, { quantity: k(1) }, 2), type(160)).quantity).toBe(
    k(1),
  );
  expect(line(tap(soap), type(300)).quantity).toBe(k(1));
  const reopened = asSold({ ...forTwenty, item: sugar, inPacks: false }, 'sale');
  expect(changeLine(reopened, { amount: k(33) }, 2).quantity).toBe(200);
  expect(['KG', 'Litres', 'mètre', 'libra', 'pc', 'sac', 'lata', ''].map(isMeasured)).toEqual([
    true,
    true,
    true,
    true,
    false,
    false,
    false,
    false,
  ]);
});

test('cash received of 0 leaves all of it to pay, and more than the price is kept for the receipt', () => {
  const nothing = sale(tap(soap), (draft) => handedOver(draft, 0));
  expect(stillToPay(nothing)).toBe(k(350));
  expect(saved({ ...nothing, ...onCredit(nothing) })).toMatchObject({
    accountId: 'unnamedCustomer',
    payments: [],
  });
  const split = saved(sale(tap(soap), part('mobile', 300), (draft) => handedOver(draft, k(100))));
  expect([split.received, changeGiven(split)]).toEqual([k(100), k(50)]);
});

test.each([
  [[part('mobile', 100)], 'cash', { mobile: 100 }],
  [[part('mobile', 350)], 'mobile', {}],
  [[() => ({ parts: { mobile: null } }), part('cash', 100)], 'mobile', { cash: 100 }],
  [[part('cash', 250), part('mobile', 100)], 'cash', { mobile: 100 }],
  [[part('mobile', 100), onCredit], 'unnamedCustomer', { mobile: 100 }],
])('split %# leaves its rest with the right account', (steps, accountId, parts) => {
  const payments = Object.entries(parts).map(([walletId, amount]) => ({ walletId, amount: k(amount) }));
  expect(saved(sale(tap(soap), ...steps))).toMatchObject({ accountId, payments });
});

test('after any taps and typing, an entry that can be saved comes to the figure on show', () => {
  const below = seededRandom(17);
  const things = [soap, sugar, tea, salt];
  const steps = [
    () => tap(things[below(4)]),
    () => tap(things[below(2)]),
    () => type(1 + below(2000)),
    () => (draft) => price(below(draft.lines.length), 1 + below(900))(draft),
    () => (draft) => withoutOne(draft, draft.lines[below(draft.lines.length)], 2),
  ];
  let checked = 0;
  for (let run = 0; run < 500; run += 1) {
    const shown = sale(...Array.from({ length: 1 + below(8) }, () => steps[below(steps.length)]()));
    let draft = withTotalInLines(shown, 2);
    if (draft.lines.some(faultOf)) continue;
    if (excessOf(draft) > 0) draft = below(2) ? withOtherThings(draft) : withHigherPrices(draft, 2);
    expect(transactionTotal(saved(draft))).toBe(shownTotal(shown));
    const short = { ...draft, received: Math.floor(draftTotal(draft) / 20) * 10 };
    expect(transactionTotal(saved(withRestLetOff(short)))).toBe(short.received);
    checked += 1;
  }
  expect(checked).toBeGreaterThan(300);
});

test('the next entry is dated today unless its date was picked, and credit runs to a day ahead', () => {
  expect([false, true].map((datePicked) => nextDraft({ ...sale(), datePicked }, '2026-04-01').date)).toEqual([
    '2026-04-01',
    '2026-03-31',
  ]);
  expect(usualDueDays('2026-03-31')).toEqual({
    tomorrow: '2026-04-01',
    week: '2026-04-07',
    month: '2026-04-30',
  });
});
