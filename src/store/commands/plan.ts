import { asc, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { addMonths, monthOf, monthRange, type Day, type Month } from '@/books/calendar/day';
import { ValidationError } from '@/books/errors';
import type { Result } from '@/books/figures/totals';
import { share, type Thousandths } from '@/books/numbers/money';
import { fillMonths, type Base } from '@/books/plan/forecast';
import {
  MAX_FORECASTS,
  planSchema,
  type Forecast,
  type Plan,
  type PlanNumbers,
  type StartupCost,
} from '@/books/plan/records';
import { aboveZero, check, zeroOrMore } from '@/books/records/fields';
import { newId } from '@/books/records/id';
import type { NewRecord } from '@/books/records/tables';
import type { Db } from '../database/book';
import { forecasts, plans, startupCosts } from '../database/schema';
import { isOneOf } from '../database/sql';
import type { Writer } from '../database/writer';
import { scheduledInterest } from '../queries/interest';
import { monthlyResults } from '../queries/totals';

export interface WholePlan {
  plan: Plan;
  costs: (StartupCost & { bought: boolean })[];
  /** `runningCosts` is the outflow without scheduled interest, which expected costs leave out too. */
  months: (Forecast & Result & { runningCosts: Thousandths })[];
}

const UNWRITTEN: Plan = planSchema.parse({ id: 'plan', updatedAt: '' });

async function planRow(db: Db, id?: string): Promise<Plan | undefined> {
  return db
    .select()
    .from(plans)
    .where(id === undefined ? isNull(plans.closedOn) : eq(plans.id, id))
    .get();
}

/** The current plan, or an earlier one, with each month's actual figures. */
export async function getPlan(db: Db, id?: string): Promise<WholePlan> {
  const plan = (await planRow(db, id)) ?? UNWRITTEN;
  const bought = sql`exists (select 1 from entries where entries.id = startupCosts.entryId)`.mapWith(Boolean);
  const costs = await db
    .select({ cost: startupCosts, bought })
    .from(startupCosts)
    .where(eq(startupCosts.planId, plan.id))
    .orderBy(asc(startupCosts.order));
  const rows = await db
    .select()
    .from(forecasts)
    .where(eq(forecasts.planId, plan.id))
    .orderBy(asc(forecasts.month));
  const results = await monthlyResults(
    db,
    rows.map(({ month }) => month),
  );
  const [first, last] = [rows[0], rows[rows.length - 1]];
  const interest =
    first &&
    last &&
    (await scheduledInterest(db, { from: `${first.month}-01`, to: monthRange(last.month).to }));
  return {
    plan,
    costs: costs.map((row) => ({ ...row.cost, bought: row.bought })),
    months: rows.flatMap((row, place) => {
      const result = results[place];
      return result
        ? { ...row, ...result, runningCosts: result.outflow - (interest?.get(row.month) ?? 0) }
        : [];
    }),
  };
}

export function earlierPlans(db: Db): Promise<Plan[]> {
  return db.select().from(plans).where(isNotNull(plans.closedOn)).orderBy(desc(plans.closedOn));
}

/** The plan comes into being with the first thing that is written in it. Gives its id. */
export async function changePlan(
  writer: Writer,
  fields: Partial<Omit<Plan, 'numbers'>> & { numbers?: Partial<PlanNumbers> } = {},
): Promise<string> {
  const plan = (await planRow(writer.db)) ?? { ...UNWRITTEN, id: newId() };
  await writer.put('plans', [{ ...plan, ...fields, numbers: { ...plan.numbers, ...fields.numbers } }]);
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

type Expected = Pick<Forecast, 'month' | 'expectedIncome' | 'expectedCosts'>;

export async function saveForecast(writer: Writer, forecast: Expected & { id: string }): Promise<void> {
  const planId = await changePlan(writer);
  const others = (await writer.db.select().from(forecasts)).filter(({ id }) => id !== forecast.id);
  if (others.some(({ month }) => month === forecast.month)) throw new ValidationError('monthTaken', 'month');
  await writer.put('forecasts', [{ ...forecast, planId }]);
}

/** The months that filling covers: from this one, keeping the plan's past months and staying within twelve. */
export async function openMonths(db: Db, today: Day): Promise<Month[]> {
  const planId = (await planRow(db))?.id;
  const all = await db.select().from(forecasts);
  const past = all.filter((row) => row.planId === planId && row.month < monthOf(today));
  const ahead = Array.from({ length: 2 * MAX_FORECASTS }, (_, place) => addMonths(monthOf(today), place));
  return ahead
    .filter((month) => !all.some((row) => row.month === month && row.planId !== planId))
    .slice(0, Math.max(0, MAX_FORECASTS - past.length));
}

/** Replaces the plan's rows from this month on. */
async function fillForecast(writer: Writer, rows: readonly Expected[]): Promise<void> {
  const planId = await changePlan(writer);
  const ahead = (await writer.db.select().from(forecasts).where(eq(forecasts.planId, planId))).filter(
    ({ month }) => month >= monthOf(writer.today),
  );
  await writer.remove(
    'forecasts',
    ahead.flatMap(({ id, month }) => (rows.some((row) => row.month === month) ? [] : id)),
  );
  await writer.put(
    'forecasts',
    rows.map((row) => ({
      ...row,
      planId,
      id: ahead.find(({ month }) => month === row.month)?.id ?? newId(),
    })),
  );
}

const usualFigures = z.object({ income: aboveZero, costs: zeroOrMore });

/** Fills these months from a usual one, and keeps the seasons for next time. */
export async function fillFromUsual(
  writer: Writer,
  months: readonly Month[],
  usual: Base,
  seasons: Pick<PlanNumbers, 'goodMonths' | 'slowMonths'>,
): Promise<void> {
  const { income, costs } = check(usualFigures, usual);
  await changePlan(writer, { numbers: seasons });
  const base = { income, costs, goods: Math.min(costs, usual.goods) };
  await fillForecast(writer, fillMonths(months, base, seasons, writer.digits));
}

export async function scaleForecasts(
  writer: Writer,
  ids: readonly string[],
  incomePercent: number,
  costsPercent: number,
): Promise<void> {
  const scaled = (amount: Thousandths, percent: number): Thousandths =>
    share(amount, percent, 100, writer.digits);
  const rows = await writer.db.select().from(forecasts).where(isOneOf(forecasts.id, ids));
  await writer.put(
    'forecasts',
    rows.map((row) => ({
      ...row,
      expectedIncome: scaled(row.expectedIncome, incomePercent),
      expectedCosts: scaled(row.expectedCosts, costsPercent),
    })),
  );
}

/** The new plan keeps the idea and the answers. Each month starts from what the same month of the old year really was. */
export async function startNextPlan(writer: Writer): Promise<void> {
  const { plan, months } = await getPlan(writer.db);
  await writer.update('plans', plan.id, { closedOn: writer.today });
  await writer.put('plans', [
    { ...plan, id: newId(), numbers: { ...plan.numbers, ownSavings: null, grant: null, loan: null } },
  ]);
  const rows = (await openMonths(writer.db, writer.today)).flatMap((month) => {
    const old = months.find((each) => each.month.slice(5) === month.slice(5));
    const lived = old && old.income > 0 && old.month < monthOf(writer.today);
    return old
      ? {
          month,
          expectedIncome: lived ? old.income : old.expectedIncome,
          expectedCosts: lived ? old.runningCosts : old.expectedCosts,
        }
      : [];
  });
  await fillForecast(writer, rows);
}
