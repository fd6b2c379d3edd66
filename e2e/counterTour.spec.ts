import { addWallet, kioskBackup } from './support/kiosk';
import { tour } from './support/tour';

tour('the counter', async (app, stop) => {
  await app.open();
  const language = await app.page.evaluate(() => navigator.language.slice(0, 2));
  await app.restore(kioskBackup({ language, currency: { en: 'KES', fr: 'XOF', es: 'COP' }[language] }));
  const mobile = await addWallet(app);
  await app.tap('add-sale', 'pins', 'tile-cola');
  await stop('pins', 'tile-cola');
  await app.tap('pins', 'tile-bread', 'tile-bread', 'tile-airtime', 'tile-cooking');
  await stop('shelf', 'fewer-cooking');
  await app.tap('last-line');
  await stop('shelf-line', 'line-done');
  await app.tap('line-done', 'pay-split');
  await app.keys('500');
  await stop('split', `part-${mobile}`);
  await app.tap('notes-and-coins', 'piece-1000000');
  await stop('handed-over', 'cash-change');
  await app.tap('cash-done', 'pay-split');
  await stop('basket-lines', 'basket');
  await app.save();
  await stop('after-sale', 'last-receipt');
  await app.tap('add-sale', 'tile-eggs', 'show-keys', 'pay-credit', 'close-sheet', 'due-week');
  await stop('credit', 'due-week');
});
