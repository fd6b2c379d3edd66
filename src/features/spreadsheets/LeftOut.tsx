import { useState, type ReactElement, type ReactNode } from 'react';
import { isIncome } from '@/books/records/kinds';
import { FAULTS } from '@/files/sheets/cells';
import { describeEntry } from '@/i18n/describeEntry';
import type { Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import type { ImportPlan } from '@/store/sheets/plan';
import type { ListedMatch } from '@/store/sheets/planTransactions';
import { asListed } from '@/store/sheets/preview';
import type { Remark } from '@/store/sheets/remarks';
import { Button } from '@/ui/Button';
import { Toggle } from '@/ui/fields/Choice';
import { Divider, Stack } from '@/ui/Layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import type { PlanProps } from './useImport';

const AT_FIRST = 8;
const PADDED = { paddingHorizontal: space.l, paddingVertical: space.m };

/** The first of a list that may have thousands, and a button for more. */
export function Some<Thing>({
  things,
  show,
}: {
  things: readonly Thing[];
  show: (thing: Thing, place: number) => ReactNode;
}): ReactElement {
  const { t } = useTranslator();
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <>
      {things.slice(0, shown).map(show)}
      {things.length > shown && (
        <Button kind="plain" label={t('form.more')} onPress={() => setShown(shown + 50)} testID="show-more" />
      )}
    </>
  );
}

/** A sentence about a line of the file, with its tab where several come in. */
export function atLine(
  { t }: Translator,
  { tabs }: ImportPlan,
  { tab, line }: Pick<Remark, 'tab' | 'line'>,
  cause: string,
): string {
  return tabs.length > 1 ? t('sheets.tabLine', { tab, line, cause }) : t('sheets.line', { line, cause });
}

function toggled(keys: readonly string[], key: string, on: boolean): string[] {
  return [...keys.filter((other) => other !== key), ...(on ? [key] : [])];
}

/** The rows that are in the books already. Each can be brought in all the same. */
export function Matches({ plan, answer, all }: PlanProps & { all: boolean }): ReactElement | null {
  const translator = useTranslator();
  const { t, day, money, signed, whole, labelled } = translator;
  const { matches, known } = plan;
  if (matches.length === 0) return null;
  function show({ row, held, key, again }: ListedMatch): ReactElement {
    const { title, detail } = describeEntry(translator, asListed(row, known));
    const amount =
      row.type === 'transfer' ? money(row.amount) : signed(isIncome(row.type) ? row.amount : -row.amount);
    const differs = held.date !== row.date || held.amount !== row.amount;
    const change = (on: boolean): void =>
      answer((answers) => ({
        ...answers,
        again: toggled(
          answers.again === 'all' ? matches.map((each) => each.key) : (answers.again ?? []),
          key,
          on,
        ),
      }));
    return (
      <Toggle
        key={`${key} ${row.id.split('.').slice(2).join()}`}
        title={`${title} ${amount}`}
        detail={[
          day(row.date),
          detail,
          differs && t('sheets.heldAs', { amount: money(held.amount), day: day(held.date) }),
        ]
          .filter(Boolean)
          .join(' · ')}
        value={again}
        onChange={change}
        testID="match"
      />
    );
  }
  return (
    <Section title={labelled(t('sheets.inBooks'), whole(matches.length))}>
      <Text type="caption" colour="muted" style={PADDED}>
        {t('sheets.matchesMean')}
      </Text>
      <Some things={matches} show={show} />
      {matches.length > 1 && (
        <>
          <Divider />
          <Toggle
            title={t('sheets.allAgain')}
            value={all}
            onChange={(on) => answer((answers) => ({ ...answers, again: on ? 'all' : [] }))}
            testID="all-again"
          />
        </>
      )}
    </Section>
  );
}

/** Every row that is left out, the faults first, and every item that is changed. */
export function LeftOutRows({ plan, answer }: PlanProps): ReactElement {
  const translator = useTranslator();
  const { t, whole, money } = translator;
  const isFault = ({ cause }: Remark): boolean => (FAULTS as readonly string[]).includes(cause);
  const remarks = [
    ...plan.leftOut.filter(isFault),
    ...plan.doubtful,
    ...plan.leftOut.filter((each) => !isFault(each) && !each.key),
  ];
  function show(remark: Remark): ReactElement {
    const { cause, text, key, amount = 0, tab, line } = remark;
    const said = atLine(
      translator,
      plan,
      remark,
      t(`sheets.causes.${cause}`, { text: String(text).slice(0, 40) }),
    );
    if (!key)
      return (
        <Stack key={`${tab} ${line} ${cause} ${text}`} style={PADDED}>
          <Text colour={isFault(remark) ? 'out' : 'muted'} testID="left-out">
            {said}
          </Text>
        </Stack>
      );
    return (
      <Toggle
        key={key}
        title={said}
        detail={`${[String(text).slice(0, 40), money(amount)].filter(Boolean).join(' · ')}\n${t('sheets.isEntry')}`}
        value={!plan.leftOut.includes(remark)}
        onChange={(on) =>
          answer((answers) => ({
            ...answers,
            entriesAfterAll: toggled(answers.entriesAfterAll ?? [], key, on),
          }))
        }
        testID="left-out"
      />
    );
  }
  return (
    <>
      {plan.changed.length > 0 && (
        <Section padded title={t('sheets.changed')}>
          <Some
            things={plan.changed}
            show={(remark, place) => (
              <Text key={place} testID="item-changed">
                {atLine(translator, plan, remark, t(`sheets.changes.${remark.cause}`, { text: remark.text }))}
              </Text>
            )}
          />
        </Section>
      )}
      {remarks.length > 0 && (
        <Section title={t('sheets.leftOut', { number: whole(plan.leftOut.length) })}>
          <Some things={remarks} show={show} />
        </Section>
      )}
    </>
  );
}
