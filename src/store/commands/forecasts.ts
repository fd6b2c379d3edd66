import { z } from 'zod';
import { addMonths, monthOf, type Day, type Month } from '@/books/calendar/day';
import { expectedIn, monthsAhead, nextYear, type Seasons } from '@/books/plan/forecast';
import { MAX_FORECASTS, planNumbersSchema } from '@/books/plan/records';
import { adjusted, type Adjustment } from '@/books/plan/review';
import { usualMonth } from '@/books/plan/targets';
import { tellingMonths, usualTrade, type Base } from '@/books/plan/trade';
import { aboveZero, check, zeroOrMore } from '@/books/records/fields';
import { newId } from '@/books/records/id';
import type { Writer } from '../database/writer';
import { latestTrade, tradeOver } from '../queries/trade';
import { changePlan, getPlan, putMonths, settingFor } from './plan';

/** The months that filling covers: from this one, keeping the plan's past months and staying within twelve. */
export function openMonths(rows: readonly { month: Month }[], today: Day): Month[] {
  const past = rows.filter(({ month }) => month < monthOf(today));
  return Array.from({ length: Math.max(0, MAX_FORECASTS - past.length) }, (_, place) =>
    addMonths(monthOf(today), place),
  );
}

const usualFigures = z.object({ income: aboveZero, costs: zeroOrMore });

/** Gives the month that a forecast is filled from, or throws its first fault at its field. */
export function checkUsual(usual: Base): Base {
  const { income, costs } = check(usualFigures, usual);
  return { income, costs, goods: Math.min(costs, usual.goods) };
}

/** Fills the plan from this month on, all but the months in `keep`. Gives how many it filled. */
export async function fillFromUsual(
  writer: Writer,
  usual: Base,
  seasons: Seasons,
  keep: readonly Month[] = [],
): Promise<number> {
  const base = checkUsual(usual);
  const planId = await changePlan(writer, { numbers: seasons });
  const { plan, months: stored } = await getPlan(writer.db);
  const open = openMonths(stored, writer.today);
  const months = open
    .filter((month) => !keep.includes(month))
    .slice(0, Math.max(0, open.length - keep.length));
  const staying = [...months, ...keep];
  await writer.remove(
    'forecasts',
    stored.flatMap(({ id, month }) => (month < monthOf(writer.today) || staying.includes(month) ? [] : id)),
  );
  const answered = usualMonth(plan.numbers, writer.digits);
  const origin = answered?.income === base.income && answered.costs === base.costs ? 'answers' : 'usual';
  await putMonths(
    writer,
    planId,
    months.map((month) => ({ ...expectedIn(month, base, seasons, settingFor(writer)), origin })),
  );
  return months.length;
}

/** Moves the forecast from this month on, as a review offered. */
export async function adjustForecast(writer: Writer, by: Adjustment): Promise<void> {
  const { plan, months } = await getPlan(writer.db);
  const ahead = monthsAhead(months, plan.numbers, settingFor(writer));
  await putMonths(
    writer,
    plan.id,
    ahead.map((row) => adjusted(row, by, writer.digits)),
  );
}

/** Closes the plan, which stays as it was. The new one keeps the idea and the answers, and has nothing to buy yet. */
export async function startNextPlan(writer: Writer): Promise<void> {
  const { db, today, digits } = writer;
  const setting = settingFor(writer);
  await changePlan(writer);
  const { plan, months } = await getPlan(db);
  const { products, soldPer, fixedCosts, ownerPay, workingDays, goodMonths, slowMonths, offers } =
    plan.numbers;
  const answered = usualMonth(plan.numbers, digits);
  const past = await tradeOver(
    db,
    months.flatMap(({ month }) => (month < monthOf(today) ? month : [])),
  );
  const lived = tellingMonths(past, monthOf(setting.startDate), answered, digits);
  const recent = usualTrade((await latestTrade(db, setting, answered)).recent, digits);
  const kept = { products, soldPer, fixedCosts, ownerPay, workingDays, goodMonths, slowMonths, offers };
  const id = newId();
  await writer.update('plans', plan.id, { closedOn: today });
  await writer.put('plans', [{ ...plan, id, numbers: planNumbersSchema.parse(kept) }]);
  await putMonths(writer, id, nextYear({ rows: months, numbers: plan.numbers, lived }, recent, setting));
}
