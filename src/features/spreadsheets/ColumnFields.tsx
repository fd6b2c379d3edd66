import Info from '@icons/info';
import TriangleAlert from '@icons/triangle-exclamation-point';
import { useState, type ReactElement } from 'react';
import { COLUMNS, mayRepeat, type Column } from '@/files/sheets/columns';
import type { Layout } from '@/files/sheets/layouts';
import type { Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { withChoice } from '@/store/sheets/choices';
import type { LayoutInUse } from '@/store/sheets/plan';
import { Chip } from '@/ui/Chip';
import { Toggle } from '@/ui/fields/Choice';
import { Inline } from '@/ui/Layout';
import { PickerSheet } from '@/ui/overlays/PickerSheet';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Callout } from '@/ui/Status';
import type { PlanProps } from './useImport';

const NONE = 'none';

interface Edited {
  used: LayoutInUse;
  place: number;
}

function headerOf({ t, whole }: Translator, { headers, groups }: Layout, place: number): string {
  return (
    [groups[place], headers[place]].filter(Boolean).join(' ').slice(0, 40) ||
    t('sheets.column', { number: whole(place + 1) })
  );
}

/** A column's header and its first value. */
function described(translator: Translator, layout: Layout, place: number): string {
  const [header, example] = [headerOf(translator, layout, place), layout.examples[place]];
  return example === undefined ? header : translator.labelled(header, String(example).slice(0, 30));
}

function ColumnPicker({
  plan,
  answer,
  edited,
  onClose,
}: PlanProps & { edited: Edited; onClose: () => void }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { layout, columns } = edited.used;
  function pick(id: string): void {
    const column = id === NONE ? null : (id as Column);
    const displaced = columns.flatMap((other, place) =>
      column && other === column && (column === 'amount' || !mayRepeat(column)) ? [[place, null]] : [],
    );
    onClose();
    answer((answers) =>
      withChoice(answers, layout, { columns: { ...Object.fromEntries(displaced), [edited.place]: column } }),
    );
  }
  return (
    <PickerSheet
      title={described(translator, layout, edited.place)}
      chosen={columns[edited.place] ?? NONE}
      options={[
        { id: NONE, title: t('sheets.notUsed') },
        ...COLUMNS[plan.summary.subject].map((column) => ({
          id: column,
          title: t(`sheets.columns.${column}`),
        })),
      ]}
      onPick={pick}
      onClose={onClose}
    />
  );
}

/** Each column of the file with its first value, and what it is taken for. */
export function ColumnFields(props: PlanProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const [edited, setEdited] = useState<Edited>();
  const { layouts } = props.plan;
  return (
    <>
      {layouts.map((used) => (
        <Section
          key={used.layout.key}
          title={
            layouts.length > 1 && used.name
              ? t('sheets.columnsOf', { name: used.name })
              : t('sheets.columnsTitle')
          }
        >
          {used.layout.places.flatMap((place) => {
            const column = used.columns[place];
            if (!used.layout.headers[place] && used.layout.examples[place] === undefined) return [];
            return (
              <Row
                key={place}
                title={column ? t(`sheets.columns.${column}`) : t('sheets.notUsed')}
                detail={described(translator, used.layout, place)}
                onPress={() => setEdited({ used, place })}
                testID={`column-${place}`}
              />
            );
          })}
        </Section>
      ))}
      {edited && <ColumnPicker {...props} edited={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}

export function UnusedColumns(props: PlanProps): ReactElement | null {
  const translator = useTranslator();
  const [edited, setEdited] = useState<Edited>();
  const unused = props.plan.layouts.flatMap((used) =>
    used.missing ? [] : used.unused.map((place) => ({ used, place })),
  );
  if (unused.length === 0) return null;
  return (
    <Callout tone="warning" icon={TriangleAlert} text={translator.t('sheets.unused')} testID="unused-columns">
      <Inline wrap>
        {unused.map(({ used, place }) => (
          <Chip
            key={`${used.layout.key} ${place}`}
            label={headerOf(translator, used.layout, place)}
            onPress={() => setEdited({ used, place })}
            testID={`unused-${place}`}
          />
        ))}
      </Inline>
      {edited && <ColumnPicker {...props} edited={edited} onClose={() => setEdited(undefined)} />}
    </Callout>
  );
}

export function MissingColumns({ plan: { layouts } }: Pick<PlanProps, 'plan'>): ReactElement | null {
  const { t } = useTranslator();
  const alone = layouts.every(({ missing }) => missing);
  const missing = layouts.find((used) => used.missing && (alone || used.layout.amounts.length > 0))?.missing;
  if (!missing) return null;
  const text = t(alone ? 'sheets.whichColumn' : 'sheets.tableLeftOut', {
    column: t(`sheets.columns.${missing}`),
  });
  return <Callout tone="warning" icon={Info} text={text} testID="missing-column" />;
}

export function Tabs({ plan: { tabs }, answer }: PlanProps): ReactElement | null {
  const { t, whole } = useTranslator();
  if (tabs.length < 2 && tabs[0]?.used) return null;
  return (
    <Section title={t('sheets.tabs')}>
      {tabs.map(({ name, used, rows }, place) => (
        <Toggle
          key={name}
          title={name}
          detail={t('deleted.rows', { count: rows, number: whole(rows) })}
          value={used}
          onChange={(wanted) =>
            answer((answers) => ({ ...answers, tabs: { ...answers.tabs, [name]: wanted } }))
          }
          testID={`sheet-tab-${place}`}
        />
      ))}
    </Section>
  );
}
