import { buildReport } from '@/features/reports/builders';
import { Translator } from '@/i18n/translator';
import { earnedIn, FEBRUARY, JANUARY, MARCH, plain } from '@test/earnings';
import { backupOf, restore } from '@test/files';
import { k, newBook, type TestBook } from '@test/testBook';
import { closeTag, deleteTag } from '../commands/tags';
import { qualifiedEarnings, worthOn } from './earnings';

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
