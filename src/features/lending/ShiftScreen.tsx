import { useEffect, useState, type ReactElement } from 'react';
import { rowKey } from '@/books/entries/listed';
import { totalOf } from '@/books/numbers/money';
import { useLive } from '@/hooks/book';
import { useBookName } from '@/hooks/bookName';
import { forgetLending } from '@/hooks/lending';
import { useGo, useOpenEntry, useParams } from '@/hooks/navigation';
import { moveTitle } from '@/i18n/describeEntry';
import { useTranslator } from '@/i18n/useTranslator';
import { shiftSummary, shiftTotal, type ShiftFigure, type ShiftSummary } from '@/store/queries/shifts';
import { Button } from '@/ui/Button';
import { SignFigure } from '@/ui/figures/Fact';
import { Card } from '@/ui/Layout';
import { List } from '@/ui/List';
import { Sheet } from '@/ui/overlays/Sheet';
import { lookOf } from '@/ui/pictures/looks';
import type { Look } from '@/ui/pictures/Picture';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { EmptyState } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { EntryLine } from '@/widgets/EntryRow';

type Figure = ShiftFigure | 'undone';

const LOOKS: Record<Figure, Look> = {
  sold: lookOf({ type: 'sale' }),
  discounted: { shape: PICTURES.tag, tint: 'warning' },
  onCredit: lookOf({ kind: 'customer' }),
  collected: { shape: PICTURES.handCoins, tint: 'in' },
  undone: { shape: PICTURES.undo, tint: 'out' },
};

/** The entries behind one figure, each with its part of it. */
function Behind({
  figure,
  summary,
  onClose,
}: {
  figure: Figure;
  summary: ShiftSummary;
  onClose: () => void;
}): ReactElement {
  const translator = useTranslator();
  const { t, money, moment } = translator;
  const open = useOpenEntry();
  return (
    <Sheet tall title={t(`lending.figures.${figure}`)} onClose={onClose}>
      {figure === 'undone' ? (
        <List
          data={[...summary.shift.undone].reverse()}
          keyExtractor={(_, place) => String(place)}
          renderItem={({ item: { kind, names, at, amount } }) => (
            <Row
              title={kind === 'sale' ? t('types.sale') : moveTitle(translator, 'customer', 'wallet')}
              detail={[names, moment(Date.parse(at))].filter(Boolean).join(' · ')}
              look={LOOKS.undone}
              figure={money(amount)}
              testID="undone-entry"
            />
          )}
        />
      ) : (
        <List
          data={summary.rows.filter((row) => row[figure] !== 0)}
          keyExtractor={({ row }) => rowKey(row)}
          renderItem={({ item }) => (
            <EntryLine
              entry={item.row}
              figure={money(item[figure])}
              figureColour="text"
              onPress={() => {
                onClose();
                open(item.row);
              }}
              testID="entry"
            />
          )}
        />
      )}
    </Sheet>
  );
}

function Summary({ summary }: { summary: ShiftSummary }): ReactElement {
  const { t, money, moment, nameOf } = useTranslator();
  const [opened, setOpened] = useState<Figure>();
  const { shift, rows, wallets } = summary;
  const line = (figure: Figure): ReactElement => {
    const count = figure === 'undone' ? shift.undone.length : rows.filter((row) => row[figure] !== 0).length;
    return (
      <Row
        key={figure}
        title={t(`lending.figures.${figure}`)}
        detail={count === 0 ? undefined : t('lending.times', { count })}
        look={LOOKS[figure]}
        figure={money(figure === 'undone' ? totalOf(shift.undone) : shiftTotal(rows, figure))}
        figureColour={count === 0 ? 'muted' : 'text'}
        figureTestID={`shift-${figure}`}
        onPress={count === 0 ? undefined : () => setOpened(figure)}
      />
    );
  };
  const [till, ...others] = wallets;
  const sumOf = ({ before, taken }: (typeof wallets)[number]): string =>
    t('lending.beforeAndTaken', { before: money(before), taken: money(taken) });
  return (
    <>
      <Text colour="muted">{t('lending.since', { when: moment(Date.parse(shift.lentAt)) })}</Text>
      {till && (
        <SignFigure
          label={t('lending.shouldHold', { name: nameOf(till.wallet) })}
          figure={money(till.before + till.taken)}
          testID={`should-hold-${till.wallet.id}`}
        >
          <Text type="caption" colour="onSignMuted">
            {sumOf(till)}
          </Text>
        </SignFigure>
      )}
      <Card flush>{(Object.keys(LOOKS) as Figure[]).map(line)}</Card>
      {others.length > 0 && (
        <Section title={t('lending.othersShouldHold')}>
          {others.map((each) => (
            <Row
              key={each.wallet.id}
              title={nameOf(each.wallet)}
              detail={sumOf(each)}
              look={lookOf(each.wallet)}
              figure={money(each.before + each.taken)}
              figureTestID={`should-hold-${each.wallet.id}`}
            />
          ))}
        </Section>
      )}
      {opened && <Behind figure={opened} summary={summary} onClose={() => setOpened(undefined)} />}
    </>
  );
}

export default function ShiftScreen(): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  const name = useBookName();
  const summary = useLive(shiftSummary, useParams<'Shift'>().shiftId);
  useEffect(() => void forgetLending(name), [name]);
  return (
    <Screen
      title={t('lending.meanwhile')}
      footer={<Button label={t('common.done')} onPress={go.goBack} testID="done" />}
    >
      {summary && <Summary summary={summary} />}
      {summary === null && <EmptyState look={LOOKS.undone} text={t('problems.gone')} />}
    </Screen>
  );
}
