import type { App } from './support/app';
import { expect, test } from './support/test';
import { tour } from './support/tour';

/** From Home to the page of a new order of 60, with a deposit of 20. */
async function orderDress(app: App, ...taps: string[]) {
  await app.tap('open-more', 'open-coming-up', 'add-order', 'customer');
  await app.fill({ 'picker-search': 'Awa' });
  await app.tap('add-person');
  await app.counts('picker-search', 0);
  await app.fill({ description: 'Dress', price: 60, deposit: 20, note: 'Waist 80' });
  await app.tap('due-week', ...taps);
  await app.save();
  await app.shows({ 'order-figure': '$40.00' });
}

test('a deposit is cash and no income, and the delivery is the sale', async ({ app }) => {
  await app.setUp();
  await app.counts('coming-in', 0);
  await orderDress(app);
  await app.tap('slip');
  expect(await app.shared()).toMatch(/Order no\. 1[^]*Awa[^]*Apr 7[^]*Left to pay · \$40\.00[^]*Waist 80/);
  expect((await app.printed('order-slip')).pages).toBe(1);
  await app.tap('back', 'back', 'back', 'back');
  await app.shows({ 'cash-balance': '$120.00', 'month-income': '$0.00', 'coming-in': '$40.00' });

  await app.tap('coming-up', 'upcoming', 'deliver');
  await app.fill({ amount: 400 });
  await app.tap('sheet-save');
  await app.sees('Enter $40.00 or less');
  await app.tap('pays-all');
  await app.save('sheet-save');
  await app.shows({ 'order-state': /^Delivered/ });
  await app.tap('back', 'back');
  await app.shows({ 'cash-balance': '$160.00', 'month-income': '$60.00' });
  await app.counts('coming-in', 0);

  // Its entries lead back to the order, where they are corrected.
  await app.tap('tab-accounting', 'entry', 'order-deposit');
  await app.fill({ amount: 15 });
  await app.save('sheet-save');
  await app.shows({ 'order-figure': '$5.00' });
  await app.tap('delete', 'confirm');
  await app.counts('order-figure', 0);
  await app.tap('tab-home');
  await app.shows({ 'cash-balance': '$100.00', 'month-income': '$0.00' });
});

test('an order is cancelled, opened again and delivered on credit, which falls overdue', async ({ app }) => {
  await app.setUp();
  await orderDress(app);
  await app.tap('cancel-order', 'deposit-keep');
  await app.save('sheet-save');
  await app.shows({ 'order-state': /^Cancelled/, 'order-kept': /\$20\.00/ });
  await app.tap('reopen', 'deliver', 'pays-later', 'due-tomorrow');
  await app.save('sheet-save');
  await app.open('2026-04-04');
  await app.shows({ 'overdue-count': '1 overdue', 'coming-in': '$40.00', 'cash-balance': '$120.00' });
  await app.tap('owed-to-me');
  await app.shows({ due: '3 days late' });
  await app.tap('back', 'coming-up', 'upcoming');
  await app.save();
  await app.counts('upcoming', 0);
});

test("a customer's page lists her open order", async ({ app }) => {
  await app.setUp();
  await orderDress(app);
  await app.tapText('Awa');
  await app.shows({ order: /Dress.*\$60\.00/ });
  await app.tap('order');
  await app.shows({ 'order-figure': '$40.00' });
});

test('a repeating payment waits for a tap, and warns when the cash is short', async ({ app }) => {
  await app.setUp();
  await app.tap('open-more', 'open-coming-up', 'add-repeat', 'save');
  await app.counts('purpose', 1);
  await app.tap('purpose', 'option-rent');
  await app.fill({ amount: 70 });
  await app.sees('On the last day of each month');
  await app.save();
  await app.open('2026-04-30');
  await app.shows({ 'cash-balance': '$100.00', 'going-out': '$140.00', 'cash-warning': /\$40\.00 more/ });
  await app.tap('pay-repeat');
  await app.shows({ 'cash-balance': '$30.00', due: 'Due today' });
  await app.tap('undo');
  await app.shows({ 'cash-balance': '$100.00', due: '30 days late' });
  await app.tap('skip-all');
  await app.shows({ 'cash-balance': '$100.00', 'going-out': '$0.00' });
});

tour('orders and what is coming up', async (app, stop) => {
  await app.practise();
  await app.id('pay-repeat').scrollIntoViewIfNeeded();
  await stop('coming-up-card', 'coming-in');
  await app.tap('coming-up');
  await stop('coming-up', 'upcoming');
  await app.tap('add-repeat');
  await stop('repeat-form', 'purpose');
  await app.tap('back', 'open-orders');
  await stop('orders', 'order');
  await app.tap('order', 'edit', 'add-item', 'option-bread');
  await stop('order-form', 'lines-0-quantity');
  await app.tap('is-lot');
  await app.save();
  await app.tap('close-notice');
  await stop('order', 'order-result');
  await app.tap('order-customer');
  await stop('customer-orders', 'order');
  await app.tap('back', 'slip');
  await stop('order-slip', 'slip-text');
  await app.tap('back', 'cancel-order');
  await stop('order-cancel', 'deposit-keep');
  await app.tap('close-sheet', 'deliver', 'pays-later');
  await stop('order-delivery', 'due-week');
});
