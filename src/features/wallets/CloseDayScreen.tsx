import ArrowRight from '@icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { addDays, type Day } from '@/books/calendar/day';
import { dayToClose, isCountedNextDay } from '@/books/postings/dayClosing';
import type { TagLink } from '@/books/records/tag';
import { useLive, useOnce, useProfile } from '@/hooks/book';
import { useParams } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { getDayTotal, type StoredTotal } from '@/store/queries/dayTotals';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/fields/Field';
import { TextField } from '@/ui/fields/TextField';
import { Inline } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Revealed } from '@/ui/Scroll';
import { DeleteEntryButton } from '@/widgets/DeleteEntry';
import { TagField } from '@/widgets/TagPicker';
import { AllSalesForm } from './AllSalesForm';
import { closingRows, walletsOnDay, type Typed } from './closingRows';
import { DayChoice, MissedDays } from './DayChoice';
import { useCloseDay } from './useCloseDay';
import { WalletClosingCard } from './WalletClosingCard';

interface Props {
  edited?: StoredTotal;
  /** Counts only this wallet. */
  walletId?: string;
}

function CloseDayForm({ edited, walletId }: Props): ReactElement {
  const { t } = useTranslator();
  const { startDate } = useProfile();
  const today = useToday();
  // A form that is left open over midnight stays on the day that it was opened for.
  const [opened] = useState(() => ({ day: today, hour: new Date().getHours() }));
  const latest = dayToClose(opened.day, opened.hour, startDate);
  const [date, setDate] = useState(edited?.date ?? latest);
  const [typed, setTyped] = useState<Record<string, Typed>>({});
  const [extras, setExtras] = useState<{ note?: string; tag?: TagLink | null }>({});
  const leave = useLeave(
    () => Object.values(typed).some(({ amount }) => (amount ?? null) !== null) || extras.note !== undefined,
  );
  const { fault, clearFault, save } = useCloseDay();

  const nextDay = edited
    ? edited.nextDay && edited.date === date
    : isCountedNextDay(date, opened.day, opened.hour);
  const day = useLive(walletsOnDay, { date, nextDay, edited });
  const only = edited?.accountId ?? walletId;
  const counting =
    walletId === undefined ? {} : { [walletId]: { basis: 'count', ...typed[walletId] } as Typed };
  const all = day ? closingRows(day, { ...typed, ...counting }, edited?.id) : [];
  const rows = all
    .filter(({ accountId }) => (only ?? accountId) === accountId)
    .map((row) => ({ ...row, ...extras }));
  const errorAt = (field: string): string | undefined => (fault?.field === field ? fault.message : undefined);

  function change(accountId: string, values: Typed): void {
    clearFault();
    setTyped({ ...typed, [accountId]: { ...typed[accountId], ...values } });
  }
  function choose(next: Day): void {
    clearFault();
    setDate(next);
  }
  const saved = async (): Promise<boolean | null> => day?.date === date && save(date, rows);
  async function saveAndGoOn(): Promise<void> {
    if (!(await saved())) return;
    setTyped({});
    setDate(addDays(date, 1));
  }

  const footer = (
    <Inline wrap>
      {!edited && date < latest && (
        <Button
          grow
          small
          kind="soft"
          icon={ArrowRight}
          label={t('close.saveAndNext')}
          onPress={saveAndGoOn}
          testID="save-next"
        />
      )}
      <Button grow label={t('common.save')} onPress={async () => (await saved()) && leave()} testID="save" />
    </Inline>
  );
  return (
    <Screen
      title={t('common.closeDay')}
      actions={<DayChoice value={date} onChange={choose} />}
      footer={day && footer}
    >
      {errorAt('date') !== undefined && (
        <Revealed on={errorAt('date')}>
          <FieldError error={errorAt('date')} testID="date" />
        </Revealed>
      )}
      {!edited && <MissedDays value={date} onChange={choose} latest={latest} />}
      {rows.map((row) => (
        <WalletClosingCard
          key={row.accountId}
          row={row}
          others={all.flatMap(({ wallet }) => (wallet.id === row.accountId ? [] : wallet))}
          countsNow={!edited && (date >= opened.day || nextDay)}
          amountError={errorAt(row.accountId)}
          causeError={errorAt(`cause-${row.accountId}`)}
          onChange={(values) => change(row.accountId, values)}
        />
      ))}
      <TagField value={rows[0]?.tag ?? null} onChange={(tag) => setExtras({ ...extras, tag })} />
      {edited && (
        <>
          <TextField
            label={t('common.note')}
            maxLength={200}
            value={extras.note ?? edited.note}
            onChange={(note) => setExtras({ ...extras, note })}
            testID="note"
          />
          <DeleteEntryButton entryId={edited.id} onGone={leave} />
        </>
      )}
    </Screen>
  );
}

/** The evening: each wallet's takings or what is in it, the difference and what it was, then Save. */
export default function CloseDayScreen(): ReactElement | null {
  const { entryId, walletId } = useParams<'CloseDay'>() ?? {};
  const edited = useOnce(getDayTotal, entryId);
  if (entryId === undefined) return <CloseDayForm walletId={walletId} />;
  if (!edited) return null;
  return edited.basis === 'allSales' ? <AllSalesForm total={edited} /> : <CloseDayForm edited={edited} />;
}
