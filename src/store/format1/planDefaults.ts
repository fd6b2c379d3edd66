import { eq, isNotNull } from 'drizzle-orm';
import { planNumbersSchema } from '@/books/plan/records';
import { loanTermsSchema } from '@/books/records/account';
import type { Db } from '../database/book';
import { accounts, plans } from '../database/schema';

/** A plan's numbers and a loan's terms are copied as JSON, so the fields that format 1 lacked are added here. */
export async function addPlanDefaults(db: Db): Promise<void> {
  for (const { id, numbers } of await db.select().from(plans))
    await db
      .update(plans)
      .set({ numbers: planNumbersSchema.parse(numbers) })
      .where(eq(plans.id, id));
  for (const { id, terms } of await db.select().from(accounts).where(isNotNull(accounts.terms)))
    await db
      .update(accounts)
      .set({ terms: loanTermsSchema.nullable().parse(terms) })
      .where(eq(accounts.id, id));
}
