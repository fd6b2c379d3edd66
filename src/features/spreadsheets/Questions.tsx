import CalendarClock from '@icons/calendar-clock';
import type { ReactElement } from 'react';
import { BUILT_IN, TRANSACTION_TYPES } from '@/books/records/kinds';
import { useProfile } from '@/hooks/book';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { withChoice } from '@/store/sheets/choices';
import { Choice, Toggle } from '@/ui/fields/Choice';
import { Card, Stack } from '@/ui/Layout';
import { Callout } from '@/ui/Status';
import type { PlanProps } from './useImport';

/** What the file's dates and numbers leave open. */
export function Doubts({ plan, answer }: PlanProps): ReactElement {
  const { t, day, quantity } = useTranslator();
  const thisYear = Number(useToday().slice(0, 4));
  const { dateDoubt, numberDoubt, year } = plan;
  return (
    <>
      {dateDoubt && (
        <Choice
          label={t('sheets.whichDate', { text: dateDoubt.text })}
          value={plan.order ?? null}
          options={(['dayFirst', 'monthFirst'] as const).map((value) => ({
            value,
            label: `${t(`sheets.${value}`)}: ${day(dateDoubt[value], dateDoubt.yearless ? 'short' : 'medium')}`,
          }))}
          onChange={(order) => answer((answers) => ({ ...answers, order }))}
          testID="order"
        />
      )}
      {numberDoubt && (
        <Choice
          label={t('sheets.whichNumber', { text: numberDoubt.text })}
          value={plan.mark ?? null}
          options={(['.', ','] as const).map((value) => ({
            value,
            label: t(numberDoubt.text.includes(value) ? 'sheets.decimals' : 'sheets.thousands', {
              number: quantity(numberDoubt[value]).replace(
                /\D(?=\d{3}$)/,
                numberDoubt.text.includes(value) ? '$&' : '',
              ),
            }),
          }))}
          onChange={(mark) => answer((answers) => ({ ...answers, mark }))}
          testID="mark"
        />
      )}
      {year !== undefined && (
        <Choice
          label={t('sheets.whichYear')}
          value={String(year)}
          options={[3, 2, 1, 0].map((back) => ({
            value: String(thisYear - back),
            label: String(thisYear - back),
          }))}
          onChange={(chosen) => answer((answers) => ({ ...answers, year: Number(chosen) }))}
          testID="year"
        />
      )}
    </>
  );
}

/** The type and the wallet of the rows for which the file gives none. */
export function UnsaidFields({ plan, answer }: PlanProps): ReactElement[] {
  const { t, nameOf } = useTranslator();
  const { layouts, wallets } = plan;
  return layouts.flatMap(({ layout, name, plainType, walletUnsaid, walletId }) => {
    const asksWallet = walletUnsaid && wallets.length > 1;
    const labelled = (question: string): string =>
      layouts.length > 1 && name ? `${name} – ${question}` : question;
    if (!plainType && !asksWallet) return [];
    return (
      <Stack key={layout.key}>
        {plainType && (
          <Choice
            label={labelled(t('sheets.whichType'))}
            value={plainType}
            options={TRANSACTION_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
            onChange={(type) => answer((answers) => withChoice(answers, layout, { plainType: type }))}
            testID="plain-type"
          />
        )}
        {asksWallet && (
          <Choice
            label={labelled(t('sheets.whichWallet'))}
            value={walletId ?? BUILT_IN.wallet}
            options={wallets.map((wallet) => ({ value: wallet.id, label: nameOf(wallet) }))}
            onChange={(id) => answer((answers) => withChoice(answers, layout, { walletId: id }))}
            testID="import-wallet"
          />
        )}
      </Stack>
    );
  });
}

export function Past({ plan, answer }: PlanProps): ReactElement | null {
  const { t, day } = useTranslator();
  const { startDate } = useProfile();
  const { days, setUpDay, keepToday } = plan;
  if (!days || days.from >= setUpDay) return null;
  const moves = days.from < startDate ? ` ${t('sheets.startMoves', { day: day(days.from) })}` : '';
  return (
    <Callout
      icon={CalendarClock}
      text={t('sheets.past', { day: day(setUpDay) }) + moves}
      testID="moves-start"
    >
      <Card flush>
        <Toggle
          title={t('sheets.keepCash')}
          detail={t('sheets.keepCashMeans')}
          value={keepToday}
          onChange={(keep) => answer((answers) => ({ ...answers, keepToday: keep }))}
          testID="keep-cash"
        />
      </Card>
    </Callout>
  );
}
