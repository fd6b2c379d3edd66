import Info from '@icons/info';
import { useState, type ReactElement } from 'react';
import { stage } from '@/books/bytes';
import { TRANSACTION_TYPES } from '@/books/records/kinds';
import type { Column, Sheet, Subject } from '@/files/sheets/columns';
import { copyFirst } from '@/hooks/backups';
import { useBook, useProfile } from '@/hooks/book';
import { longJob } from '@/hooks/longJob';
import { useGo, useParams } from '@/hooks/navigation';
import { useAction, useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { getMemo } from '@/store/queries/lookups';
import { firstDayOf, importPlan } from '@/store/sheets/import';
import type { ImportPlan } from '@/store/sheets/plan';
import { Button } from '@/ui/Button';
import { Choice, Toggle } from '@/ui/fields/Choice';
import { Card } from '@/ui/Layout';
import { confirm } from '@/ui/overlays/overlays';
import { Screen } from '@/ui/Screen';
import { Callout } from '@/ui/Status';
import { ColumnFields } from './ColumnFields';
import { Preview } from './Preview';
import { fingerprintOf, usePlan, useSheets, type Answered } from './useImport';

/** One column of each list must be in the file. */
const NEEDED: Record<Subject, Column[][]> = {
  transactions: [['date'], ['amount', 'moneyIn', 'moneyOut', 'unitPrice']],
  items: [['name']],
  customers: [['person']],
};

function ImportForm({
  sheets,
  first,
  subject,
}: {
  sheets: Sheet[];
  first: Sheet;
  subject: Subject;
}): ReactElement {
  const { t, day, whole, quantity } = useTranslator();
  const go = useGo();
  const book = useBook();
  const act = useAction();
  const once = useOneAtATime();
  const { startDate } = useProfile();
  const [sheet, setSheet] = useState(first);
  const [answers, setAnswers] = useState<Answered>({ plainType: 'sale' });
  const [keepCash, setKeepCash] = useState(true);
  const plan = usePlan(sheet, subject, answers);
  const [missing] =
    NEEDED[subject].find((columns) => !columns.some((column) => sheet.columns.includes(column))) ?? [];
  const { dateDoubt, numberDoubt } = plan ?? {};
  const ready = plan && !missing && !dateDoubt && !numberDoubt ? plan : undefined;
  const count =
    ready?.[({ transactions: 'entries', items: 'items', customers: 'accounts' } as const)[subject]].length ??
    0;
  const firstDay = ready && firstDayOf(ready);

  async function bringIn(planned: ImportPlan): Promise<void> {
    const fingerprint = fingerprintOf(planned);
    const before = await book.read((db) => getMemo(db, fingerprint));
    if (
      before !== null &&
      !(await confirm({
        title: t('sheets.againTitle'),
        message: t('sheets.again', { day: day(before) }),
        label: t('sheets.importAgain'),
      }))
    )
      return;
    if (!(await copyFirst(book, 'import'))) return;
    const done = await longJob(t('sheets.importing'), (report) =>
      act((writer) => importPlan(writer, planned, { mark: fingerprint, keepCash }, stage(report, 0, 0.5)), {
        keep: 'imported',
        done: t('sheets.imported', { number: whole(count) }),
        onProgress: stage(report, 0.5, 1),
      }),
    );
    if (done) go.goBack();
  }
  return (
    <Screen
      title={t(`sheets.import.${subject}`)}
      footer={
        ready &&
        count > 0 && (
          <Button
            label={t('sheets.go', { count, number: whole(count) })}
            onPress={() => once(() => bringIn(ready))}
            testID="confirm"
          />
        )
      }
    >
      {sheets.length > 1 && (
        <Choice
          label={t('sheets.sheet')}
          value={sheet.name}
          options={sheets.map(({ name }) => ({ value: name, label: name }))}
          onChange={(name) => setSheet(sheets.find((each) => each.name === name) ?? first)}
        />
      )}
      {missing && (
        <Callout
          tone="warning"
          icon={Info}
          text={t('sheets.whichColumn', { column: t(`sheets.columns.${missing}`) })}
          testID="missing-column"
        />
      )}
      {dateDoubt && (
        <Choice
          label={t('sheets.whichDate', { text: dateDoubt.text })}
          value={null}
          options={(['dayFirst', 'monthFirst'] as const).map((value) => ({
            value,
            label: `${t(`sheets.${value}`)}: ${day(dateDoubt[value])}`,
          }))}
          onChange={(order) => setAnswers({ ...answers, order })}
          testID="order"
        />
      )}
      {numberDoubt && (
        <Choice
          label={t('sheets.whichNumber', { text: numberDoubt.text })}
          value={null}
          options={(['.', ','] as const).map((value) => ({
            value,
            label: t(numberDoubt.text.includes(value) ? 'sheets.decimals' : 'sheets.thousands', {
              number: quantity(numberDoubt[value]).replace(
                /\D(?=\d{3}$)/,
                numberDoubt.text.includes(value) ? '$&' : '',
              ),
            }),
          }))}
          onChange={(mark) => setAnswers({ ...answers, mark })}
          testID="mark"
        />
      )}
      {ready && <Preview plan={ready} count={count} />}
      {ready?.untyped && (
        <Choice
          label={t('sheets.whichType')}
          value={answers.plainType}
          options={TRANSACTION_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
          onChange={(plainType) => setAnswers({ ...answers, plainType })}
          testID="plain-type"
        />
      )}
      {firstDay && firstDay < startDate && (
        <Callout
          tone="warning"
          icon={Info}
          text={t('sheets.movesStart', { from: day(startDate), to: day(firstDay) })}
          testID="moves-start"
        >
          <Card flush>
            <Toggle
              title={t('sheets.keepCash')}
              detail={t('sheets.keepCashMeans')}
              value={keepCash}
              onChange={setKeepCash}
              testID="keep-cash"
            />
          </Card>
        </Callout>
      )}
      <ColumnFields sheet={sheet} subject={subject} onChange={setSheet} />
    </Screen>
  );
}

export default function ImportScreen(): ReactElement {
  const { t } = useTranslator();
  const { subject } = useParams<'Import'>();
  const sheets = useSheets(subject);
  const first = sheets?.find(({ header }) => header >= 0) ?? sheets?.[0];
  return sheets && first ? (
    <ImportForm sheets={sheets} first={first} subject={subject} />
  ) : (
    <Screen title={t(`sheets.import.${subject}`)} />
  );
}
