import { equipmentValue } from '@/books/equipment/depreciation';
import { earnedIn, JANUARY, MARCH, plain } from '@test/earnings';
import { k, newBook } from '@test/testBook';
import { disposeOf } from '../commands/equipment';
import { addItem } from '../commands/items';
import { worthOn } from './earnings';

test('equipment of 1200 over 12 months, bought on 15 January, wears by whole months', () => {
  const asset = { unitCost: k(1200), purchaseDate: '2026-01-15', usefulLifeMonths: 12, digits: 2 };
  expect(
    ['2026-02-14', '2026-02-15', '2027-01-15'].map((day) => equipmentValue(asset, k(1), day) / 1000),
  ).toEqual([1200, 1100, 0]);
});

test('of two chairs that were bought, one is sold and one scrapped', async () => {
  const shop = await newBook({ openingCash: 500 });
  const chairs = {
    id: 'chairs',
    name: 'Chairs',
    kind: 'asset',
    unitCost: k(120),
    purchaseDate: '2026-01-15',
    usefulLifeMonths: 12,
  };
  await shop.act((writer) => addItem(writer, chairs, k(2), { walletId: 'cash' }));
  expect(await earnedIn(shop, JANUARY)).toMatchObject({
    profit: -240,
    earned: 0,
    thingsBroughtIn: 0,
  });
  const category = { type: 'otherIncome', preset: 'equipmentSold', label: 'Sold' };
  const dispose = (id, date, amount) =>
    shop.act((writer) =>
      disposeOf(writer, { id, itemId: 'chairs', date, quantity: k(1), amount, accountId: 'cash', category }),
    );
  await dispose('sold', '2026-03-01', k(80));
  await dispose('scrapped', '2026-03-20', null);
  expect(await earnedIn(shop)).toMatchObject({
    income: 80,
    depreciation: 10,
    equipmentGone: 210,
    earned: -140,
  });
  await expect(dispose('third', '2026-03-21', null)).rejects.toThrow('moreThanHad');
  await shop.remove('sold');
  expect((await shop.read(worthOn, '2026-03-31')).equipment).toBe(k(100));
});

const FRIDGE = {
  id: 'fridge',
  name: 'Fridge',
  kind: 'asset',
  purchaseDate: '2026-03-31',
  usefulLifeMonths: 30,
};

test.each([300, 0])(
  'equipment with a cost of %d takes its day, and any missing cost, from its purchase',
  async (cost) => {
    const shop = await newBook({ openingCash: 1000 });
    const entryId = await shop.record('purchase', 300, { date: '2026-01-15' });
    await shop.act((writer) => addItem(writer, { ...FRIDGE, unitCost: k(cost) }, k(1), { entryId }));
    expect(plain(await shop.read(worthOn, JANUARY.to))).toMatchObject({
      equipment: 300,
      worth: 1000,
      broughtIn: 1000,
    });
    expect(plain(await shop.read(worthOn, MARCH.to))).toMatchObject({
      equipment: 280,
      worth: 980,
      broughtIn: 1000,
    });
  },
);

test('what is paid before equipment arrives is not lost in between', async () => {
  const shop = await newBook({ openingCash: 1000 });
  await shop.act((writer) => addItem(writer, { ...FRIDGE, unitCost: k(300) }, k(1)));
  await shop.record('purchase', 120, { item: 'fridge', date: '2026-01-15' });
  expect(plain(await shop.read(worthOn, JANUARY.to))).toMatchObject({
    equipment: 120,
    worth: 1000,
    broughtIn: 1000,
    earned: 0,
  });
  expect(plain(await shop.read(worthOn, MARCH.to))).toMatchObject({
    equipment: 300,
    worth: 1180,
    broughtIn: 1180,
    earned: 0,
  });
});

test('no more equipment can be taken off than there is', async () => {
  const shop = await newBook();
  await shop.act((writer) => addItem(writer, { ...FRIDGE, unitCost: k(300) }, k(1)));
  await expect(shop.event('adjust', 'fridge', -3, { answers: { allowShortfall: true } })).rejects.toThrow(
    'moreThanHad',
  );
});
