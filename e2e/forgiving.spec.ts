import { sample } from './support/app';
import { expect, test } from './support/test';

async function undo(app) {
  await app.tap('undo');
  await app.shows({ notice: /^Undone/ });
}

test('a setting is undone, and a new language says so in that language', async ({ app }) => {
  await app.restore();
  await app.tap('tab-settings', 'module-plan');
  await app.counts('tab-plan', 0);
  await undo(app);
  await app.counts('tab-plan', 1);
  await app.tap('language-fr');
  await app.shows({ notice: 'Enregistré', undo: 'Annuler' });
  await undo(app);
  await app.shows({ 'tab-home': 'Home' });
});

test('moving a category and using one again are undone', async ({ app }) => {
  await app.setUp();
  await app.tap('tab-settings', 'open-categories', 'type-expense');
  const first = await app.id('category').first().innerText();
  await app.page.getByLabel(`Move ${first} down`).click();
  await expect(app.page.getByLabel(`Move ${first} up`)).toBeEnabled();
  await undo(app);
  await expect(app.page.getByLabel(`Move ${first} up`)).toBeDisabled();

  await app.tap('category', 'archive');
  const archived = app.page.getByTestId(/^unarchive-/);
  await archived.click();
  await expect(archived).toHaveCount(0);
  await undo(app);
  await expect(archived).toHaveCount(1);
});

test('an answer of the guide and keeping the plan are undone', async ({ app }) => {
  await app.restore(undefined, '2026-04-20');
  await app.tap('tab-plan', 'keep-plan');
  await app.counts('review', 0);
  await undo(app);
  await app.counts('review', 1);
  await app.tap('close-notice', 'plan-guide');
  await app.fill({ figure: 700 });
  await app.tap('next');
  await undo(app);
  await app.tap('previous');
  await app.holds('figure', '');
});

test('a person added from the picker is undone, and the sale can still be saved', async ({ app }) => {
  await app.setUp();
  await app.tap('add-sale', 'key-5', 'pay-credit');
  await app.fill({ 'picker-search': 'Ben' });
  await app.tap('add-person');
  await app.shows({ notice: 'Ben added', 'pay-credit': 'Credit: Ben' });
  await undo(app);
  await app.save();
  await app.tap('owed-to-me');
  await app.shows({ debt: /^Unnamed customer.*\$5\.00$/ });
});

test('a restore is undone', async ({ app }) => {
  await app.setUp({ openingCash: 7 });
  await app.tap('tab-settings');
  await app.giveFile('restore-backup', sample('backup.json'));
  await app.tap('confirm');
  await app.shows({ notice: 'Your books are restored' });
  await app.tap('tab-home');
  await app.shows({ 'cash-balance': '$112.50' });
  await undo(app);
  await app.shows({ 'cash-balance': '$7.00' });
});

test('a refund is made again while some of the sale is left', async ({ app }) => {
  await app.setUp();
  await app.tap('add-sale', 'key-8');
  await app.save();
  await app.tap('tab-accounting', 'entry', 'refund');
  await app.counts('refund', 0);
  await app.fill({ amount: 5 });
  await app.save();
  await app.shows({ entry: /−\$5\.00$/ });
  await app.tap('entry', 'again');
  await app.holds('amount', '3.00');
  await app.save();
  await app.counts('entry', 3);
  await app.tap('entry');
  await app.counts('delete-record', 1);
  await app.counts('again', 0);
});

test('equipment is sold again while some is left', async ({ app }) => {
  await app.setUp();
  await app.tap('tab-inventory', 'add-item', 'kind-asset');
  await app.fill({ name: 'Chair', 'unit-cost': 10, quantity: 3 });
  await app.save();
  await app.tapText('Chair');
  await app.tap('dispose');
  await app.fill({ amount: 12, quantity: 2 });
  await app.save();
  await app.counts('movement', 2);
  await app.tap('movement', 'again');
  await app.holds('quantity', '1');
  await app.holds('amount', '6.00');
  await app.save();
  await app.counts('movement', 3);
  await app.tap('movement');
  await app.counts('delete-record', 1);
  await app.counts('again', 0);
  await app.tap('back', 'back', 'tab-home');
  await app.shows({ 'cash-balance': '$118.00' });
});

test('a batch, an adjustment and goods taken home are made again, today', async ({ app }) => {
  await app.setUp({ startDate: '2026-03-01' });
  await app.addItem({ name: 'Flour', unit: 'kg', quantity: 100, 'unit-cost': 2 });
  await app.addItem({ name: 'Bread' });
  await app.tapText('Bread');
  await app.tap('recipe', 'add-ingredient');
  await app.tapText('Flour');
  await app.fill({ makes: 40, 'inputs-0-quantity': 10 });
  await app.save();
  await app.tap('make');
  await app.fill({ 'inputs-0-quantity': 12 });
  await app.save('sheet-save');
  await app.tap('movement', 'again');
  await app.save('sheet-save');
  await app.shows({ 'item-headline': '80' });
  await app.tap('back');
  await app.tapText('Flour');
  await app.shows({ 'item-headline': '76 kg' });

  await app.tap('adjust-stock', 'reason-spoiled');
  await app.fill({ quantity: 3 });
  await app.pickDay('date', '2026-03-10');
  await app.save('sheet-save');
  await app.id('movement').filter({ hasText: 'Mar 10' }).click();
  await app.tap('again');
  await app.save('sheet-save');
  await app.shows({ 'item-headline': '70 kg', movement: /^Spoil.*Mar 31.*−3 kg$/ });

  await app.tap('adjust-stock', 'reason-home');
  await app.fill({ quantity: 1 });
  await app.save('sheet-save');
  await app.shows({ movement: /^Taken home/ });
  await app.tap('movement', 'again');
  await app.save('sheet-save');
  await app.shows({ 'item-headline': '68 kg', movement: /^Taken home/ });
  await undo(app);
  await app.shows({ 'item-headline': '69 kg' });
});

test('a transfer that is made again leaves an archived wallet alone', async ({ app }) => {
  await app.setUp();
  await app.tap('open-money', 'add-wallet');
  await app.fill({ name: 'Wave', opening: 40 });
  await app.save('sheet-save');
  await app.tap('account-owner', 'settle');
  await app.tapText('Wave');
  await app.fill({ amount: 15 });
  await app.save();
  await app.tap('back');
  await app.tapText('Wave');
  await app.tap('delete', 'confirm');
  await app.counts('unarchive', 1);
  await app.tap('entry', 'again');
  await app.counts('again', 0);
  await app.save();
  await app.shows({ 'account-balance': '$25.00' });
  await app.tap('back');
  await app.shows({ 'balance-cash': '$85.00' });
});
