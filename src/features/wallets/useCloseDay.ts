import { useState } from 'react';
import type { Day } from '@/books/calendar/day';
import { newId } from '@/books/records/id';
import { useBook } from '@/hooks/book';
import { useAction, useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { presetCategory } from '@/presets/presetCategory';
import { closeDay } from '@/store/commands/till';
import { usualClosing } from '@/store/queries/dayClosing';
import { confirmAmount } from '@/widgets/confirmAmount';
import type { ClosingRow } from './closingRows';

/** Why Save was refused. `field` is `date`, a wallet's id for its amount, or `cause-<id>`. */
interface Fault {
  field: string;
  message: string;
}

interface Closer {
  fault: Fault | null;
  clearFault(): void;
  /** Gives true once the day is saved. */
  save(date: Day, rows: readonly ClosingRow[]): Promise<boolean | null>;
}

export function useCloseDay(): Closer {
  const translator = useTranslator();
  const { t, nameOf, day, problem } = translator;
  const book = useBook();
  const act = useAction();
  const once = useOneAtATime();
  const [fault, setFault] = useState<Fault | null>(null);

  async function isMeant({ id, wallet, basis, amount, difference }: ClosingRow): Promise<boolean> {
    if (id !== undefined || !amount || difference === 0) return true;
    const usual = await book.read((db) => usualClosing(db, { accountId: wallet.id, basis, amount }));
    return usual === null || confirmAmount(amount, usual, nameOf(wallet));
  }

  async function save(date: Day, rows: readonly ClosingRow[]): Promise<boolean> {
    const unexplained = rows.find(({ difference, shortfall }) => difference < 0 && shortfall === null);
    setFault(unexplained ? { field: `cause-${unexplained.accountId}`, message: t('close.sayWhat') } : null);
    if (unexplained) return false;
    for (const row of rows) if (!(await isMeant(row))) return false;

    const wallets = rows.map((row) => ({ ...row, id: row.id ?? newId() }));
    const categories = {
      expense: presetCategory(translator, 'expense', 'otherCosts', 'receipt'),
      missing: presetCategory(translator, 'otherOutflow', 'moneyMissing', 'wallet'),
      found: presetCategory(translator, 'otherIncome', 'moneyFound', 'wallet'),
    };
    const done = await act((writer) => closeDay(writer, { date, wallets }, categories), {
      done: t('close.done', { day: day(date, 'short') }),
      onInvalid(error) {
        const field = error.field === 'amount' ? rows[0]?.accountId : error.field;
        const shown = field === 'date' || rows.some(({ accountId }) => accountId === field);
        if (field && shown) setFault({ field, message: problem(error) });
        return shown;
      },
    });
    return done !== null;
  }

  return { fault, clearFault: () => setFault(null), save: (date, rows) => once(() => save(date, rows)) };
}
