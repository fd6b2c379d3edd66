import { recipeCost, scaledInputs } from './recipe';

const items = ['salt', 'yeast'].map((id) => ({ id, costValue: 10_000, costQuantity: 3000 }));
const inputs = items.map(({ id }) => ({ itemId: id, quantity: 1000 }));

test('a recipe costs what its batch would: each input is rounded to the currency', () => {
  expect([0, 2].map((digits) => recipeCost({ makes: 2000, inputs }, items, digits))).toEqual([3000, 3330]);
});

test('a very cheap unit keeps its third decimal, as it does on its own page', () => {
  expect(recipeCost({ makes: 1_500_000, inputs }, items, 2)).toBe(4);
});

test.each([null, 0, NaN])('a recipe that makes %p has no cost yet', (makes) => {
  expect(recipeCost({ makes, inputs }, items, 2)).toBeNull();
});

test('a new yield scales only the inputs that the recipe filled in', () => {
  const recipe = {
    makes: 40_000,
    inputs: [
      { itemId: 'flour', quantity: 10_000 },
      { itemId: 'salt', quantity: 200 },
    ],
  };
  const typed = [{ itemId: 'flour', quantity: 12_000 }, recipe.inputs[1]];
  expect(scaledInputs(typed, recipe, 38_000, ['flour']).map(({ quantity }) => quantity)).toEqual([
    12_000, 190,
  ]);
  expect(scaledInputs(typed, null, 38_000, [])).toEqual(typed);
});
