import { buildReport } from '@/features/reports/builders';
import { loadTransfer } from '@/features/wallets/loadTransfer';
import { Translator } from '@/i18n/translator';
import { earnedIn, FEBRUARY, JANUARY, MARCH, plain } from '@test/earnings';
import { backupOf, restore } from '@test/files';
import { k, newBook, preset, type TestBook } from '@test/testBook';
import { assignEquipment, disposeOf } from '../commands/equipment';
import { payRepeat, saveRepeat } from '../commands/repeats';
import { closeTag, deleteTag } from '../commands/tags';
import { qualifiedEarnings, worthOn } from './earnings';
import { equipmentTag } from './equipment';
import { activitiesOfItems, tagOfDebt } from './tags';

jest.mock('react-native', () => ({}));

const translator = new Translator('en', 'US', 'USD');
let shop: TestBook;
beforeEach(async () => void (shop = await newBook({ openingCash: 2000 })));

const months = async () =>
  (await Promise.all([JANUARY, FEBRUARY, MARCH].map((range) => earnedIn(shop, range)))).map(
    ({ earned }) => earned,
  );
const report = (name, tagId?) =>
  shop.read(buildReport, name, { translator, range: MARCH, today: shop.today, about: tagId && { tagId } });
const figures = ({ sections }) =>
  Object.fromEntries(sections[0].lines.map(({ label, amount }) => [label, amount / 1000]));

describe('a flock of 100', () => {
  let tag;
  beforeEach(async () => {
    tag = await shop.tag('flock', 'lot', 100);
    await shop.record('purchase', 600, { tag, date: '2026-01-05' });
    await shop.record('expense', 350, { tag, date: '2026-01-20' });
  });

  test('holds its costs until each sale takes its share, and closing charges the rest', async () => {
    await shop.record('sale', 1560, { tag, quantity: 60, date: '2026-02-20' });
    await shop.record('sale', 780, { tag, quantity: 30, date: '2026-03-10' });
    expect(await months()).toEqual([0, 990, 495]);
    expect(await earnedIn(shop, JANUARY)).toMatchObject({ profit: -950, intoLots: 950 });
    expect(plain(await shop.read(worthOn, shop.today))).toMatchObject({ lots: 95, worth: 3485 });
    expect(figures(await report('tag', 'flock'))).toEqual({
      'It cost': 950,
      'It brought in': 2340,
      'One costs you': 9.5,
      'Still in it': 95,
    });
    await shop.act((writer) => closeTag(writer, 'flock', true));
    expect(await months()).toEqual([0, 990, 400]);
    expect(figures(await report('tag', 'flock'))['One costs you']).toBe(10.56);
    expect((await shop.read(qualifiedEarnings, MARCH)).certainty.level).toBe('exact');
  });

  test('a sale with no quantity is pointed out, and does not make the others look dear', async () => {
    await shop.record('sale', 1560, { tag });
    await shop.record('sale', 780, { tag, quantity: 30 });
    await shop.act((writer) => closeTag(writer, 'flock', true));
    const page = await report('tag', 'flock');
    expect([figures(page)['One costs you'], page.sections[0].lines[1].detail]).toEqual([
      9.5,
      'Some sales do not say how many',
    ]);
  });

  test('a later cost falls on the birds that are left, and a refund gives its share back', async () => {
    const sale = await shop.record('sale', 1000, { tag, quantity: 50, date: '2026-02-01' });
    await shop.record('expense', 25, { tag, date: '2026-03-01' });
    await shop.refund(sale, 200, { quantity: 10 });
    expect(await months()).toEqual([0, 525, -105]);
    await shop.record('sale', 1500, { tag, quantity: 70 });
    expect((await shop.read(worthOn, shop.today)).lots).toBe(0);
  });

  test('keeps its own goods, and takes from the shelf only what is moved to it', async () => {
    await shop.item('feed', { quantity: 50, unitCost: 1 });
    await shop.record('purchase', 40, { tag, item: 'feed', quantity: 20 });
    await shop.event('adjust', 'feed', -10, { tag });
    expect([await shop.shelf('feed'), (await shop.read(worthOn, shop.today)).lots, await months()]).toEqual([
      { quantity: 40, value: 40 },
      k(1000),
      [0, 0, 0],
    ]);
  });

  test('comes back from a backup, and cannot be deleted while an entry has it', async () => {
    const copy = await newBook();
    await restore(copy, await backupOf(shop));
    expect(await copy.contents()).toEqual(await shop.contents());
    await expect(shop.act((writer) => deleteTag(writer, 'flock'))).rejects.toThrow('tagInUse');
    await expect(shop.record('sale', 1, { tag: { tagId: 'flock', kind: 'activity' } })).rejects.toThrow(
      'brokenLink',
    );
  });
});

test('with no number of units, sales recover the cost first', async () => {
  const tag = await shop.tag('bale', 'lot');
  await shop.record('purchase', 500, { tag, date: '2026-01-05' });
  await shop.record('sale', 300, { tag, date: '2026-02-05' });
  await shop.record('sale', 450, { tag });
  expect(await months()).toEqual([0, 0, 250]);
});

test('each activity shows its own result, with the wear of its equipment, and they add up to Earned', async () => {
  const [stall, sewing] = [await shop.tag('stall', 'activity'), await shop.tag('sewing', 'activity')];
  await shop.item('soap');
  await shop.item('machine', { kind: 'asset', usefulLifeMonths: 36 });
  await shop.record('purchase', 360, { tag: sewing, item: 'machine', quantity: 1, date: '2026-02-15' });
  await shop.record('purchase', 100, { tag: stall, item: 'soap', quantity: 100 });
  await shop.record('sale', 90, { tag: stall, item: 'soap', quantity: 60 });
  await shop.record('otherIncome', 120, { tag: sewing });
  await shop.record('expense', 15, { tag: sewing });
  await shop.record('expense', 40);
  expect(figures(await report('tags'))).toEqual({
    sewing: 95,
    stall: 30,
    'Everything else': -40,
    'Really earned': 85,
  });
});

test('an activity that is sold in plain amounts bears what it spends on goods', async () => {
  const tag = await shop.tag('stall', 'activity');
  await shop.record('purchase', 300, { tag, date: '2026-02-01' });
  for (const date of ['2026-02-20', '2026-03-20']) await shop.record('sale', 200, { tag, date });
  expect((await report('tag', 'stall')).headline).toMatchObject({
    label: 'It earned you (estimate)',
    amount: k(50),
  });
});

const resultOf = async (tagId, range = MARCH) =>
  (await shop.read(buildReport, 'tag', { translator, range, today: shop.today, about: { tagId } })).headline
    .amount / 1000;

describe('a count', () => {
  let tag;
  beforeEach(async () => {
    tag = await shop.tag('stall', 'activity');
    await shop.item('soap');
    await shop.record('purchase', 100, { tag, item: 'soap', quantity: 100, date: '2026-02-01' });
  });

  test('charges its activity with what it found lost, and a late sale takes that back', async () => {
    await shop.event('count', 'soap', 90, { tag, reason: 'other' });
    expect(figures(await report('tags'))).toEqual({ stall: -10, 'Really earned': -10 });
    await shop.record('sale', 8, { tag, item: 'soap', quantity: 4, date: '2026-03-10' });
    expect(figures(await report('tags'))).toEqual({ stall: -2, 'Really earned': -2 });
  });

  test('spreads what it found sold over the sales before it, and gives the share for later ones', async () => {
    await shop.record('sale', 60, { tag, date: '2026-02-20' });
    await shop.record('sale', 30, { tag, date: '2026-03-20' });
    expect([await resultOf('stall', FEBRUARY), await resultOf('stall')]).toEqual([0, 0]);
    await shop.event('count', 'soap', 40, { tag, reason: 'soldUnnamed', date: '2026-03-25' });
    expect([await resultOf('stall', FEBRUARY), await resultOf('stall')]).toEqual([20, 10]);
    expect(await months()).toEqual([0, 20, 10]);
    await shop.record('sale', 15, { tag });
    expect(await resultOf('stall')).toBe(15);
  });

  test('charges what it found sold even if no sale has the tag', async () => {
    await shop.event('count', 'soap', 40, { tag, reason: 'soldUnnamed' });
    expect(await resultOf('stall')).toBe(-60);
  });

  test('of one item leaves the others as used, but for what was lost or taken home', async () => {
    await shop.item('salt');
    await shop.record('purchase', 50, { tag, item: 'salt', quantity: 50 });
    await shop.event('adjust', 'salt', -5, { tag });
    await shop.event('takenHome', 'salt', 10, { tag });
    await shop.record('sale', 200, { tag });
    await shop.event('count', 'soap', 40, { tag, reason: 'soldUnnamed' });
    expect(await resultOf('stall')).toBe(200 - 60 - 35 - 5);
  });

  test('of what a batch made does not charge its ingredients twice', async () => {
    await shop.item('gift');
    await shop.event('batch', 'gift', 10, { tag, inputs: [{ itemId: 'soap', quantity: k(100) }] });
    await shop.record('sale', 150, { tag });
    await shop.event('count', 'gift', 4, { tag, reason: 'soldUnnamed' });
    expect(await resultOf('stall')).toBe(90);
  });

  test('starts with the open activity that the item was last bought for', async () => {
    await shop.item('salt', { quantity: 5 });
    expect(await shop.read(activitiesOfItems, ['soap', 'salt'])).toEqual(new Map([['soap', tag]]));
    await shop.act((writer) => closeTag(writer, 'stall', true));
    expect(await shop.read(activitiesOfItems, ['soap'])).toEqual(new Map());
  });
});

describe('a lot and the shelf', () => {
  let tag;
  const lot = async () => [figures(await report('tag', 'flock'))['It cost'], (await earnedIn(shop)).earned];
  beforeEach(async () => {
    tag = await shop.tag('flock', 'lot');
    await shop.item('feed', { quantity: 50, unitCost: 2 });
  });

  test('what a count finds gone went into it, less a sale that is entered late', async () => {
    await shop.event('count', 'feed', 30, { tag });
    expect(await lot()).toEqual([40, 0]);
    await shop.record('sale', 15, { item: 'feed', quantity: 5, date: '2026-03-10' });
    expect(await lot()).toEqual([30, 5]);
  });

  test('a batch gives it the ingredients, and puts nothing on the shelf', async () => {
    await shop.item('mash');
    await shop.event('batch', 'mash', 8, { tag, inputs: [{ itemId: 'feed', quantity: k(10) }] });
    expect([await lot(), await shop.shelf('feed'), await shop.shelf('mash')]).toEqual([
      [20, 0],
      { quantity: 40, value: 80 },
      { quantity: 0, value: 0 },
    ]);
    const copy = await newBook();
    await restore(copy, await backupOf(shop));
    expect(await copy.contents()).toEqual(await shop.contents());
  });

  test('goods that come back to the shelf lower its cost, and are no gain', async () => {
    await shop.event('adjust', 'feed', -20, { tag });
    await shop.event('adjust', 'feed', 5, { tag });
    expect([await lot(), (await earnedIn(shop)).stockLost]).toEqual([[30, 0], 0]);
  });

  test('goods that ran short take the cost of the purchase that is entered late', async () => {
    await shop.event('adjust', 'feed', -60, { tag, answers: { allowShortfall: true } });
    await shop.record('purchase', 30, { item: 'feed', quantity: 10, date: '2026-03-10' });
    expect(await lot()).toEqual([130, 0]);
  });
});

test('an activity is exact again once a late purchase covers its shortfall', async () => {
  const tag = await shop.tag('stall', 'activity');
  await shop.item('soap', { quantity: 2, unitCost: 1 });
  await shop.record('sale', 20, { tag, item: 'soap', quantity: 5, allowShortfall: true });
  await shop.record('purchase', 20, { tag, item: 'soap', quantity: 10, date: '2026-03-10' });
  expect((await report('tag', 'stall')).headline).toMatchObject({ label: 'It earned you', amount: k(12) });
  expect(figures(await report('tags'))).toEqual({ stall: 12, 'Really earned': 12 });
});

describe('a machine of 3,600 that was had before', () => {
  let sewing, stall;
  const assign = (tag) =>
    shop.act(async (writer) =>
      assignEquipment(writer, 'machine', await equipmentTag(writer.db, 'machine'), tag),
    );
  const dispose = (amount, tag) =>
    shop.act((writer) =>
      disposeOf(writer, {
        ...{
          id: 'gone',
          itemId: 'machine',
          date: shop.today,
          quantity: k(1),
          accountId: 'cash',
          amount,
          tag,
        },
        category: preset('otherIncome', 'equipmentSold'),
      }),
    );
  beforeEach(async () => {
    [sewing, stall] = [await shop.tag('sewing', 'activity'), await shop.tag('stall', 'activity')];
    await shop.item('machine', {
      kind: 'asset',
      quantity: 1,
      unitCost: 3600,
      purchaseDate: '2026-01-01',
      usefulLifeMonths: 36,
    });
    await assign(sewing);
  });

  test('is sold for its activity, which bears the value that goes', async () => {
    await dispose(k(3000), sewing);
    expect(figures(await report('tag', 'sewing'))).toMatchObject({ 'Equipment sold or scrapped': -3400 });
    expect(figures(await report('tags'))).toEqual({ sewing: -500, stall: 0, 'Really earned': -500 });
    await assign(stall);
    expect(figures(await report('tags'))).toEqual({ sewing: 0, stall: -500, 'Really earned': -500 });
    await assign(null);
    expect(figures(await report('tags'))).toMatchObject({ stall: 0, 'Everything else': -500 });
  });

  test('can be scrapped for another', async () => {
    await dispose(null, stall);
    expect(figures(await report('tags'))).toEqual({ sewing: -100, stall: -3400, 'Really earned': -3500 });
  });
});

test('a write-off, and a payment after it, start with the tag of the debt', async () => {
  const tag = await shop.tag('sewing', 'activity');
  await shop.account('awa', 'customer');
  await shop.record('otherIncome', 30, { tag, account: 'awa' });
  const collection = async () =>
    (await shop.read(loadTransfer, { fromId: 'awa', toId: 'cash' }, shop.today)).values;
  expect([await shop.read(tagOfDebt, 'awa'), (await collection()).tag]).toEqual([tag, null]);
  await shop.act((writer) =>
    writer.put('entries', [{ id: 'off', kind: 'writeOff', date: shop.today, accountId: 'awa', tag }]),
  );
  const paid = { ...(await collection()), kind: 'transfer', amount: k(10), closing: null };
  await shop.act((writer) => writer.put('entries', [paid]));
  expect(figures(await report('tags'))).toEqual({ sewing: 10, 'Really earned': 10 });
});

test('a repeating payment is for its activity while that is open', async () => {
  await shop.tag('stall', 'activity');
  const rent = {
    id: 'repeat-rent',
    categoryId: 'expense',
    amount: k(25),
    walletId: 'cash',
    every: 'day',
    tagId: 'stall',
  };
  await shop.act((writer) => saveRepeat(writer, { ...rent, nextDay: '2026-03-30' }));
  await shop.act((writer) => payRepeat(writer, rent.id, '2026-03-30'));
  await shop.act((writer) => closeTag(writer, 'stall', true));
  await shop.act((writer) => payRepeat(writer, rent.id, '2026-03-31'));
  expect(figures(await report('tags'))).toEqual({ stall: -25, 'Everything else': -25, 'Really earned': -50 });
});
