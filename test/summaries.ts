import { addMonths, monthOf, monthRange } from '../src/books/calendar/day';
import { seededRandom } from '../src/books/random';

// Summary files as docs/programme-files.md describes them, with amounts as plain decimals.

export function monthOfFile(month: string, fields: object = {}) {
  return {
    month,
    sales: 100,
    otherIncome: 0,
    costs: 60,
    earned: 40,
    known: 'items',
    takenHome: 0,
    owedToMe: 0,
    iOwe: 0,
    loans: 0,
    overdue: 0,
    overdueInstalments: 0,
    plannedIncome: null,
    plannedCosts: null,
    daysRecorded: 20,
    lastRecorded: monthRange(month).to,
    ...fields,
  };
}

/** The last of these months is that of `day`, and each has what its object says. */
export function summaryOfFile(name: string, day: string, months: object[], fields: object = {}) {
  return {
    type: 'microenterprise-summary',
    version: 1,
    bookId: name,
    name,
    activity: 'shop',
    currency: 'USD',
    madeAt: `${day}T12:00:00`,
    months: months.map((each, place) =>
      monthOfFile(addMonths(monthOf(day), place + 1 - months.length), {
        ...(place === months.length - 1 && { lastRecorded: day }),
        ...each,
      }),
    ),
    ...fields,
  };
}

export const IDLE = { sales: 0, costs: 0, earned: 0, daysRecorded: 0, lastRecorded: null };

const NAMES = [
  'Boutique Awa',
  'Chez Fatou',
  'Couture Ndèye',
  'Tienda La Esquina',
  'Comidas Doña Inés',
  'Moto Issa',
];
const ACTIVITIES = ['shop', 'food', 'tailor', 'shop', 'food', 'transport'];

/** So many invented businesses with twelve months each. */
export function manySummaries(count: number, day: string, currency = 'XOF') {
  const below = seededRandom(22);
  return Array.from({ length: count }, (_, place) => {
    const [size, known, late] = [40_000 + below(400_000), below(3) ? 'items' : 'margin', below(9) === 0];
    const months = Array.from({ length: 12 }, (__, month) => {
      const sales = Math.round(size * (0.7 + month / 30 + below(40) / 100));
      const earned = Math.round((sales * (below(36) - 3)) / 100);
      const loan = late && { loans: 90_000, overdue: 22_500, overdueInstalments: 2 };
      return {
        sales,
        costs: sales - earned,
        earned,
        known,
        takenHome: below(8000),
        owedToMe: below(30_000),
        ...loan,
      };
    });
    const [name, activity] = [`${NAMES[place % 6]} ${place + 1}`, ACTIVITIES[place % 6]];
    return summaryOfFile(name, day, months, { currency, activity });
  });
}
