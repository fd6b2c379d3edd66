import CircleCheck from '@icons/circle-check';
import TriangleAlert from '@icons/triangle-exclamation-point';
import { useState, type ReactElement } from 'react';
import type { TransactionType } from '@/books/records/kinds';
import { FAULTS } from '@/files/sheets/cells';
import { useTranslator } from '@/i18n/useTranslator';
import type { ImportPlan } from '@/store/sheets/plan';
import { asListed } from '@/store/sheets/preview';
import { Fact } from '@/ui/figures/Fact';
import { Card } from '@/ui/Layout';
import { PickerSheet } from '@/ui/overlays/PickerSheet';
import { directionOf, lookOf } from '@/ui/pictures/looks';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Callout } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { EntryLine } from '@/widgets/EntryRow';
import { atLine, Some } from './LeftOut';
import type { PlanProps } from './useImport';

const FIRST_ROWS = 4;
const NAMES = 12;
const DIFFERENCES = 2;

/** Whether our totals are the sheet's own, and how many rows could not be read. */
function Checks({ plan }: { plan: ImportPlan }): ReactElement | null {
  const translator = useTranslator();
  const { t, money, whole } = translator;
  const differing = plan.checks.filter(({ sheet, ours }) => sheet !== ours);
  const faults = plan.leftOut.filter(({ cause }) => (FAULTS as readonly string[]).includes(cause)).length;
  const sentences = [
    ...differing.slice(0, DIFFERENCES).map((check) => {
      const { of, sheet, ours } = check;
      return atLine(
        translator,
        plan,
        check,
        t(`sheets.differs.${of}`, {
          sheet: money(sheet),
          ours: money(ours),
          by: money(Math.abs(sheet - ours)),
        }),
      );
    }),
    ...(differing.length > DIFFERENCES
      ? [t('sheets.moreDiffer', { number: whole(differing.length - DIFFERENCES) })]
      : []),
    ...(faults > 0 ? [t('sheets.faults', { number: whole(faults) })] : []),
  ];
  if (sentences.length > 0)
    return (
      <Callout
        tone="warning"
        icon={TriangleAlert}
        text={sentences.join('\n\n')}
        testID={differing.length > 0 ? 'totals-differ' : 'import-faults'}
      />
    );
  const [first] = plan.checks;
  return first && plan.summary.count > 0 ? (
    <Callout tone="in" icon={CircleCheck} text={t(`sheets.agrees.${first.of}`)} testID="totals-agree" />
  ) : null;
}

/** What the import would add. */
export function Summary({ plan }: { plan: ImportPlan }): ReactElement {
  const { t, money, whole, days } = useTranslator();
  const { count, income, outflow, subject } = plan.summary;
  const inBooks = plan.matches.filter(({ again }) => !again).length;
  const listOf = (names: readonly string[]): string =>
    names.slice(0, NAMES).join(', ') + (names.length > NAMES ? ` … (${whole(names.length)})` : '');
  const tabsLeftOut = plan.tabs.flatMap(({ name, used }) => (used ? [] : name));
  return (
    <>
      <Card gap="s" testID="import-summary">
        <Fact label={t('sheets.toImport')} figure={whole(count)} testID="import-count" />
        {inBooks > 0 && <Fact label={t('sheets.inBooks')} figure={whole(inBooks)} testID="import-matched" />}
        {plan.days && (
          <>
            <Fact label={t('common.income')} figure={money(income)} colour="in" testID="import-in" />
            <Fact label={t('common.expenses')} figure={money(outflow)} colour="out" testID="import-out" />
            <Text colour="muted">{days(plan.days)}</Text>
          </>
        )}
        {(['items', 'accounts'] as const).map(
          (kind) =>
            subject === 'transactions' &&
            plan[kind].length > 0 && (
              <Text key={kind} type="caption" testID={`new-${kind}`}>
                {t(`sheets.new.${kind}`, { names: listOf(plan[kind].map(({ name }) => name)) })}
              </Text>
            ),
        )}
        {tabsLeftOut.length > 0 && (
          <Text type="caption" colour="warning" testID="tabs-left-out">
            {t('sheets.tabsLeftOut', { names: listOf(tabsLeftOut) })}
          </Text>
        )}
      </Card>
      {count === 0 && inBooks > 0 && (
        <Callout tone="in" icon={CircleCheck} text={t('sheets.nothingNew')} testID="nothing-new" />
      )}
      <Checks plan={plan} />
    </>
  );
}

/** The first rows, as the lists will show them. */
export function FirstRows({ plan }: { plan: ImportPlan }): ReactElement | null {
  const { t, money, quantity, labelled } = useTranslator();
  const { entries, items, accounts, quantities, known, summary } = plan;
  const first = <Thing,>(subject: typeof summary.subject, things: readonly Thing[]): Thing[] =>
    subject === summary.subject ? things.slice(0, FIRST_ROWS) : [];
  if (entries.length + items.length + accounts.length === 0) return null;
  return (
    <Section title={t('sheets.firstRows')}>
      {first('transactions', entries).map((row) => (
        <EntryLine key={row.id} dated entry={asListed(row, known)} testID="import-row" />
      ))}
      {first('items', items).map(({ id, name, kind, unit, unitCost, salePrice }) => (
        <Row
          key={id}
          title={name}
          detail={[
            unitCost && labelled(t('sheets.columns.unitCost'), money(unitCost)),
            salePrice && labelled(t('sheets.columns.salePrice'), money(salePrice)),
          ]
            .filter(Boolean)
            .join('\n')}
          look={lookOf({ kind })}
          figure={kind === 'service' ? undefined : quantity(quantities.get(id) ?? 0, unit)}
          testID="import-row"
        />
      ))}
      {first('customers', accounts).map(({ id, name, kind, opening = 0 }) => (
        <Row
          key={id}
          title={name}
          detail={opening === 0 ? undefined : t(opening > 0 ? 'common.owesMe' : 'common.iOwe')}
          look={lookOf({ kind })}
          figure={money(Math.abs(opening))}
          testID="import-row"
        />
      ))}
    </Section>
  );
}

/** Where the file does not give a new category's type, tapping it chooses one. */
export function NewCategories({ plan: { categories }, answer }: PlanProps): ReactElement | null {
  const { t, nameOf } = useTranslator();
  const [edited, setEdited] = useState<ImportPlan['categories'][number]>();
  if (categories.length === 0) return null;
  function pick(type: string): void {
    const key = edited?.open?.key ?? '';
    setEdited(undefined);
    answer((answers) => ({
      ...answers,
      categoryTypes: { ...answers.categoryTypes, [key]: type as TransactionType },
    }));
  }
  return (
    <Section title={t('sheets.newCategories')}>
      <Some
        things={categories}
        show={(category, place) => (
          <Row
            key={place}
            title={nameOf(category)}
            detail={t(`types.${category.type}`)}
            look={directionOf(category.type)}
            onPress={category.open && (() => setEdited(category))}
            testID="new-categories"
          />
        )}
      />
      {edited && (
        <PickerSheet
          title={edited.label}
          chosen={edited.type}
          options={edited.open?.types.map((type) => ({
            id: type,
            title: t(`types.${type}`),
            look: directionOf(type),
          }))}
          onPick={pick}
          onClose={() => setEdited(undefined)}
        />
      )}
    </Section>
  );
}
