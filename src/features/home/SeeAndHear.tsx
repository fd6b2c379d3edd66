import type { ReactElement } from 'react';
import type { Thousandths } from '@/books/numbers/money';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import type { HomeFigures } from '@/store/queries/home';
import { IconButton } from '@/ui/Button';
import { PICTURES } from '@/ui/pictures/pictures';
import { SpeakButton } from '@/widgets/SpeakButton';

/** Home's figures for someone who cannot read long numbers: aloud, or as notes and coins. */
export function SeeAndHear({ figures }: { figures: HomeFigures }): ReactElement {
  const { t, spoken } = useTranslator();
  const go = useGo();
  const { cash, todaySales, month, hasDebts, owedToMe, iOwe } = figures;
  const line = (label: string, amount: Thousandths): { label: string; amount: Thousandths } => ({
    label,
    amount,
  });
  const lines = [
    line(t('common.cashBalance'), cash),
    line(t('home.todaySales'), todaySales),
    line(t('home.monthIncome'), month.income),
    line(t('home.monthExpenses'), month.outflow),
    line(t(month.profit < 0 ? 'home.monthLoss' : 'home.monthProfit'), Math.abs(month.profit)),
    ...(hasDebts ? [line(t('common.owedToMe'), owedToMe), line(t('common.iOwe'), iOwe)] : []),
  ];
  return (
    <>
      <SpeakButton text={() => lines.map(({ label, amount }) => `${label}: ${spoken(amount)}.`).join(' ')} />
      <IconButton
        icon={PICTURES.banknote}
        colour="accent"
        label={t('cash.title')}
        onPress={() => go.navigate('AsCash', { lines })}
        testID="see-as-cash"
      />
    </>
  );
}
