import { expect, test } from './support/test';

for (const [locale, sentence] of Object.entries({
  'en-SN': 'Sell 92 a day to cover your costs and your pay.',
  'fr-SN': 'Vendez-en 92 par jour',
  'es-CO': 'Venda 92 al día',
})) {
  test.describe(() => {
    test.use({ locale });
    test(`from an empty plan to its PDF, with the other modules off, in ${locale}`, async ({ app }) => {
      await app.setUp({ name: 'Panadería Ñandú', today: '2026-01-31' });
      await app.tap('tab-settings', 'module-accounting');
      await app.counts('tab-accounting', 0);
      await app.tap('module-inventory', 'tab-plan', 'plan-guide');
      let place = 1;
      const next = async () => {
        await app.tap('next');
        await expect(app.page.getByRole('heading', { level: 1 })).toHaveText(new RegExp(`^${(place += 1)} `));
      };
      for (const answer of ['Pan <dulce> & crêpes', 'Vecinos', 'La plaza', 'El súper', 'Un horno']) {
        await app.fill({ answer });
        await next();
      }
      await app.tap('back', 'plan-guide');
      for (const figure of [700, 130, 120, 450000, 900000]) {
        await app.fill({ figure });
        await next();
      }
      await app.tap('add-startup-cost');
      await app.fill({ label: 'Horno', amount: 2400000 });
      await app.save('sheet-save');
      await next();
      await app.fill({ 'own-savings': 2000000 });
      await next();
      await app.sees(sentence);
      await app.tap('next', 'season-2026-12', 'season-2026-02', 'season-2026-02');
      await app.save();
      await expect(app.page.getByTestId(/^forecast-/)).toHaveCount(12);
      await app.shows({ 'planned-income': /2.184.000/ });
      const { text } = await app.printed(`plan-${locale}`);
      for (const part of [sentence, 'Pan <dulce> & crêpes', 'Horno']) expect(text).toContain(part);
      expect(text).toMatch(/2.839.200/);
    });
  });
}

test('a loan is weighed, taken, and repaid from Home', async ({ app }) => {
  await app.restore();
  await app.tap('tab-plan', 'plan-loan');
  await app.fill({ 'loan-amount': 200000, 'loan-months': 8, 'loan-rate': 0 });
  await app.shows({ 'loan-instalment': '$25,000.00', 'loan-interest': '$0.00' });
  await app.fill({ 'loan-rate': '1,5' });
  await app.shows({ 'loan-instalment': '$28,000.00' });
  await app.tap('take-loan', 'sheet-save', 'tab-home');
  await app.shows({ 'cash-balance': '$200,112.50', 'month-profit': '$32.50', 'next-payment': '$28,000.00' });
  await app.tap('pay-loan');
  await app.save();
  await app.shows({ 'cash-balance': '$172,112.50', 'month-profit': '-$2,967.50', 'pay-loan': /May 30/ });
});

test('what if, a bought start-up cost, the review, the next plan and a tip', async ({ app }) => {
  await app.restore(undefined, '2026-04-20');
  await app.shows({ tip: /^Unnamed customer owes \$20.00, some of it for 46 days/ });
  await app.tap('dismiss-tip');
  await app.counts('tip', 0);
  await app.tap('tab-plan', 'plan-price', 'from-items', 'option-i_soap');
  await app.holds('products-0-cost', '3.00');
  await app.fill({ 'fixed-costs': 520 });
  await app.shows({ 'break-even': /^Sell 10 a day/ });
  await app.tap('raise-price', 'raise-price');
  await app.shows({ 'break-even': /^Sell 8 a day/ });
  await app.save();
  await app.tap('startup-cost', 'state-purchase');
  await app.save('sheet-save');
  await app.shows({
    'startup-cost': 'TableBought$120.00',
    review: /^In March you took in \$35.00, against \$100.00 planned/,
  });
  await app.tap('keep-plan', 'next-plan', 'earlier-plan');
  await app.shows({ 'planned-income': '$100.00', 'actual-income': '$35.00' });
  await app.tap('back', 'tab-home');
  await app.shows({ 'cash-balance': '-$7.50' });
});
