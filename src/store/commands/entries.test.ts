import { k, newBook } from '@test/testBook';
import { recordRefund } from './refunds';
import { recordTransaction } from './transactions';

test('a line that has a refund cannot be edited out of its basket', async () => {
  const shop = await newBook();
  const shared = { date: shop.today, accountId: 'cash', note: '' };
  const sell = (...ids) =>
    shop.act((writer) =>
      recordTransaction(writer, {
        ...shared,
        id: 'basket',
        kind: 'sale',
        categoryId: 'sale',
        lines: ids.map((id) => ({ id, amount: k(5) })),
      }),
    );
  await sell('soap', 'rice');
  const category = { type: 'otherOutflow', preset: 'refunds', label: 'Refunds' };
  await shop.act((writer) =>
    recordRefund(
      writer,
      { ...shared, id: 'back', amount: k(1), originalId: 'basket', lineId: 'soap', quantity: null },
      category,
    ),
  );
  await expect(sell('rice')).rejects.toThrow('hasRefund');
  await sell('soap');
  expect((await shop.home()).cash).toBe(k(104));
});
