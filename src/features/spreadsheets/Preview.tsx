import { useState, type ReactElement } from 'react';
import { sum } from '@/books/numbers/money';
import { isIncome, isOutflow } from '@/books/records/kinds';
import { useTranslator } from '@/i18n/useTranslator';
import type { ImportPlan } from '@/store/sheets/plan';
import { Button } from '@/ui/Button';
import { Fact } from '@/ui/figures/Fact';
import { Card } from '@/ui/Layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

const AT_A_TIME = 50;

/** What the import would add, and every row that it would leave out. */
export function Preview({ plan, count }: { plan: ImportPlan; count: number }): ReactElement {
  const { t, money, whole, days } = useTranslator();
  const [listed, setListed] = useState(AT_A_TIME);
  const { entries, leftOut } = plan;
  const total = (wanted: (type: string) => boolean): string =>
    money(sum(entries.map(({ type, amount }) => (wanted(type) ? amount : 0))));
  const dates = entries.map(({ date }) => date).sort();
  const added = {
    categories: plan.categories.map(({ label }) => label),
    items: plan.items.map(({ name }) => name),
    accounts: plan.accounts.map(({ name }) => name),
  };
  return (
    <>
      <Card gap="s" testID="import-summary">
        <Fact label={t('sheets.toImport')} figure={whole(count)} testID="import-count" />
        {dates[0] && (
          <Fact label={t('common.income')} figure={total(isIncome)} colour="in" testID="import-in" />
        )}
        {dates[0] && (
          <Fact label={t('common.expenses')} figure={total(isOutflow)} colour="out" testID="import-out" />
        )}
        {dates[0] && (
          <Text colour="muted">{days({ from: dates[0], to: dates[dates.length - 1] ?? dates[0] })}</Text>
        )}
        {(['categories', 'items', 'accounts'] as const).map(
          (kind) =>
            added[kind].length > 0 && (
              <Text key={kind} type="caption" testID={`new-${kind}`}>
                {t(`sheets.new.${kind}`, {
                  names:
                    added[kind].slice(0, listed).join(', ') +
                    (added[kind].length > listed ? ` … (${whole(added[kind].length)})` : ''),
                })}
              </Text>
            ),
        )}
      </Card>
      {leftOut.length > 0 && (
        <Section padded title={t('sheets.leftOut', { number: whole(leftOut.length) })}>
          {leftOut.slice(0, listed).map(({ line, cause, text }) => (
            <Text
              key={line}
              colour={cause === 'total' || cause === 'known' ? 'muted' : 'out'}
              testID="left-out"
            >
              {t('sheets.line', { line, cause: t(`sheets.causes.${cause}`, { text }) })}
            </Text>
          ))}
          {leftOut.length > listed && (
            <Button kind="plain" label={t('form.more')} onPress={() => setListed(listed * 4)} />
          )}
        </Section>
      )}
    </>
  );
}
