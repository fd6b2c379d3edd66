import { sql } from 'drizzle-orm';
import type { Day, DayRange, Month } from '@/books/calendar/day';
import { sum, type Thousandths } from '@/books/numbers/money';
import type { Borrowing } from '@/books/plan/funding';
import type { Instalment } from '@/books/plan/loan';
import { instalmentsLeft, type LoanHistory } from '@/books/plan/repayment';
import { asDebt } from '@/books/postings/debts';
import { forcedSavingsId } from '@/books/records/account';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { getAccount, type AccountWithBalance } from './lookups';

/** The interest or fee that went with the transfer whose posting is `own`. */
const COST = sql`coalesce((select sum(cost.amount) from postings cost
  where cost.seq = own.seq and cost.role = 'cost' and cost.categoryId is not null), 0)`;

const LOAN_TRANSFERS = sql`accounts loan cross join postings own indexed by postingsByAccount
  on own.accountId = loan.id and own.role = 'transfer' where loan.kind = 'loan'`;

// Of a transfer's two postings, leg 0 is where the money comes from and leg 1 where it goes.
const paidInto = statement(
  (id: Param<string>) => sql`select date, amount, ${COST} from postings own indexed by postingsByAccount
    where accountId = ${id} and role = 'transfer' and leg = 1 order by date, seq`,
);

export async function loanHistory(db: Db, { id, balance, terms }: AccountWithBalance): Promise<LoanHistory> {
  const rows = await paidInto<[Day, Thousandths, Thousandths]>(db, id);
  const savings = terms?.savings ? await getAccount(db, forcedSavingsId(id)) : null;
  return {
    owed: asDebt('loan', balance),
    repayments: rows.map(([date, principal, interest]) => ({ date, principal, interest })),
    saved: savings?.balance ?? 0,
  };
}

export interface LoanStanding {
  /** What its terms still ask; nothing if it has none. */
  left: Instalment[];
  interestPaid: Thousandths;
}

export async function loanStanding(db: Db, loan: AccountWithBalance): Promise<LoanStanding> {
  const history = await loanHistory(db, loan);
  return {
    left: loan.terms ? instalmentsLeft(loan.terms, history) : [],
    interestPaid: sum(history.repayments.map(({ interest }) => interest)),
  };
}

const costsByMonth = statement(
  (from: Param<Day>, to: Param<Day>) =>
    sql`select substr(own.date, 1, 7), total(${COST}) from ${LOAN_TRANSFERS} and own.date between ${from} and ${to} group by 1`,
);

/** The interest and fees of all loans. A plan counts them with each loan's payments, and not among a month's costs. */
export async function loanCosts(db: Db, { from, to }: DayRange): Promise<Map<Month, Thousandths>> {
  return new Map(await costsByMonth<[Month, Thousandths]>(db, from, to));
}

/** All money that came from lenders, the latest first. A loan from before the books came on its opening day. */
export async function borrowings(db: Db): Promise<Borrowing[]> {
  const rows = await db.values<[string, Day, Thousandths]>(
    sql`select loan.id, own.date, ${COST} - own.amount from ${LOAN_TRANSFERS} and own.leg = 0
      union all select id, coalesce(openingDate, (select startDate from profiles)), -opening from accounts
      where kind = 'loan' and opening < 0 order by 2 desc`,
  );
  return rows.map(([loanId, date, amount]) => ({ loanId, date, amount }));
}

export async function standingOf(db: Db, loanId: string): Promise<LoanStanding | null> {
  const loan = await getAccount(db, loanId);
  return loan && loanStanding(db, loan);
}
