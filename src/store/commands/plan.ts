import { asc, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import { ValidationError } from '@/books/errors';
import type { Result } from '@/books/figures/totals';
import { followAnswers, monthsAhead, type MonthAhead } from '@/books/plan/forecast';
import { checkOffer } from '@/books/plan/offer';
import type { Setting } from '@/books/plan/pace';
import {
  planSchema,
  type Expected,
  type Forecast,
  type Plan,
  type PlanNumbers,
  type StartupCost,
} from '@/books/plan/records';
import { newId } from '@/books/records/id';
import type { NewRecord } from '@/books/records/tables';
import type { Db } from '../database/book';
import { entries, forecasts, plans, startupCosts } from '../database/schema';
import type { Writer } from '../database/writer';
import { monthlyResults } from '../queries/totals';

export interface WholePlan {
  plan: Plan;
  /** One that is bought has the amount of its purchase. */
  costs: (StartupCost & { bought: boolean; boughtOn: Day | null })[];
  months: (Forecast & Result)[];
}

const UNWRITTEN: Plan = planSchema.parse({ id: 'plan', updatedAt: '' });

async function planRow(db: Db, id?: string): Promise<Plan | undefined> {
  return db
    .select()
    .from(plans)
    .where(id === undefined ? isNull(plans.closedOn) : eq(plans.id, id))
    .get();
}

function forecastsOf(db: Db, planId: string): Promise<Forecast[]> {
  return db.select().from(forecasts).where(eq(forecasts.planId, planId)).orderBy(asc(forecasts.month));
}

/** The current plan, or an earlier one, with each month's actual figures. */
export async function getPlan(db: Db, id?: string): Promise<WholePlan> {
  const plan = (await planRow(db, id)) ?? UNWRITTEN;
  const costs = await db
    .select({ cost: startupCosts, boughtOn: entries.date, paid: entries.amount })
    .from(startupCosts)
    .leftJoin(entries, eq(entries.id, startupCosts.entryId))
    .where(eq(startupCosts.planId, plan.id))
    .orderBy(asc(startupCosts.order));
  const rows = await forecastsOf(db, plan.id);
  const results = await monthlyResults(
    db,
    rows.map(({ month }) => month),
  );
  return {
    plan,
    costs: costs.map(({ cost, boughtOn, paid }) => ({
      ...cost,
      amount: paid ?? cost.amount,
      bought: boughtOn !== null,
      boughtOn,
    })),
    months: rows.flatMap((row, place) => (results[place] ? { ...row, ...results[place] } : [])),
  };
}

export function earlierPlans(db: Db): Promise<Plan[]> {
  return db
    .select()
    .from(plans)
    .where(isNotNull(plans.closedOn))
    .orderBy(desc(plans.closedOn), desc(plans.updatedAt));
}

/** The id of the entry that a plan's grant is received with. */
export function grantEntryId(planId: string): string {
  return `${planId}-grant`;
}

export function settingFor({ profile, today, digits }: Writer): Setting {
  return { startDate: profile.startDate, today, digits };
}

/** Writes months that the app worked out, and notes where each came from. */
export async function putMonths(writer: Writer, planId: string, rows: readonly MonthAhead[]): Promise<void> {
  const stored = await forecastsOf(writer.db, planId);
  await writer.put(
    'forecasts',
    rows.map((row) => ({
      ...row,
      planId,
      id: stored.find(({ month }) => month === row.month)?.id ?? newId(),
    })),
  );
  const { numbers } = await writer.get('plans', planId);
  const filled = [
    ...numbers.filled.filter(({ month }) => !rows.some((row) => row.month === month)),
    ...rows.flatMap(({ month, origin }) =>
      origin === 'hand' ? [] : { month, fromAnswers: origin === 'answers' },
    ),
  ];
  await writer.update('plans', planId, { numbers: { ...numbers, filled } });
}

/** The months that came from the answers on price and cost follow them. */
async function moveForecast(
  writer: Writer,
  planId: string,
  before: PlanNumbers,
  after: PlanNumbers,
): Promise<void> {
  const setting = settingFor(writer);
  const ahead = monthsAhead(await forecastsOf(writer.db, planId), before, setting);
  const moved = followAnswers(ahead, before, after, setting).filter(
    (row, place) =>
      row.expectedIncome !== ahead[place]?.expectedIncome || row.expectedCosts !== ahead[place].expectedCosts,
  );
  if (moved.length > 0) await putMonths(writer, planId, moved);
}

/** The plan comes into being with the first thing that is written in it. Gives its id. */
export async function changePlan(
  writer: Writer,
  fields: Partial<Omit<Plan, 'numbers'>> & { numbers?: Partial<PlanNumbers> } = {},
): Promise<string> {
  const plan = (await planRow(writer.db)) ?? { ...UNWRITTEN, id: newId() };
  const [before, given] = [plan.numbers, fields.numbers ?? {}];
  const numbers = { ...before, ...given };
  const isFunded = ({ ownSavings, grant, loan }: PlanNumbers): boolean => !!(ownSavings || grant || loan);
  if (!isFunded(before) && isFunded(numbers)) numbers.fundedOn = writer.today;
  if (numbers.loan !== before.loan) numbers.loanId = given.loanId ?? null;
  if (numbers.loan && numbers.loanQuote && ('loan' in given || 'loanQuote' in given))
    checkOffer(numbers.loan, numbers.loanQuote, writer.today, writer.digits);
  await writer.put('plans', [{ ...plan, ...fields, numbers }]);
  if (fields.numbers)
    await moveForecast(writer, plan.id, before, (await writer.get('plans', plan.id)).numbers);
  return plan.id;
}

export async function saveStartupCost(
  writer: Writer,
  cost: Omit<NewRecord<'startupCosts'>, 'planId' | 'order'>,
): Promise<void> {
  const [[order = 0] = []] = await writer.db.values<[number]>(
    sql`select coalesce((select "order" from startupCosts where id = ${cost.id}), (select max("order") + 1 from startupCosts), 0)`,
  );
  await writer.put('startupCosts', [{ ...cost, order, planId: await changePlan(writer) }]);
}

/** A month as the owner types it. From then on only she changes it. */
export async function saveForecast(writer: Writer, forecast: Expected & { id: string }): Promise<void> {
  const planId = await changePlan(writer);
  const others = (await forecastsOf(writer.db, planId)).filter(({ id }) => id !== forecast.id);
  if (others.some(({ month }) => month === forecast.month)) throw new ValidationError('monthTaken', 'month');
  await writer.put('forecasts', [{ ...forecast, planId }]);
  if (writer.changes.forecasts.has(forecast.id))
    await putMonths(writer, planId, [{ ...forecast, origin: 'hand' }]);
}
