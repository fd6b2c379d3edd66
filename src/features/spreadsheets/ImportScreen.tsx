import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { stage } from '@/books/bytes';
import type { Subject } from '@/files/sheets/columns';
import type { SheetFile } from '@/files/sheets/readFile';
import { copyFirst } from '@/hooks/backups';
import { useBook } from '@/hooks/book';
import { longJob } from '@/hooks/longJob';
import { useGo, useParams } from '@/hooks/navigation';
import { useAction, useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import type { Answers } from '@/store/sheets/choices';
import { importPlan } from '@/store/sheets/import';
import type { ImportPlan } from '@/store/sheets/plan';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space, useColours } from '@/ui/theme';
import { ColumnFields, MissingColumns, Tabs, UnusedColumns } from './ColumnFields';
import { LeftOutRows, Matches } from './LeftOut';
import { FirstRows, NewCategories, Summary } from './Preview';
import { Doubts, Past, UnsaidFields } from './Questions';
import { usePlan, useSheetFile, type PlanProps } from './useImport';

function Reading({ subject }: { subject: Subject }): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen title={t(`sheets.import.${subject}`)}>
      <Stack style={{ padding: space.xl }} testID="reading-file">
        <ActivityIndicator size="large" color={useColours().accent} aria-label={t('common.working')} />
        <Text colour="muted" align="center">
          {t('sheets.reading')}
        </Text>
      </Stack>
    </Screen>
  );
}

interface FormProps {
  subject: Subject;
  answers: Answers;
  answer: PlanProps['answer'];
  onConfirm: (plan: ImportPlan) => unknown;
}

function ImportForm({
  file,
  subject,
  answers,
  answer,
  onConfirm,
}: FormProps & { file: SheetFile }): ReactElement {
  const { t, whole } = useTranslator();
  const { result: plan, stale } = usePlan(file, subject, answers);
  if (!plan) return <Reading subject={subject} />;
  const { count } = plan.summary;
  const settled = (!plan.dateDoubt || !!plan.order) && (!plan.numberDoubt || !!plan.mark);
  const ready = settled && plan.layouts.some(({ missing }) => !missing);

  const shared = { plan, answer };
  return (
    <Screen
      title={t(`sheets.import.${subject}`)}
      footer={
        ready &&
        count > 0 && (
          <Button
            label={t('sheets.go', { count, number: whole(count) })}
            disabled={stale}
            onPress={() => onConfirm(plan)}
            testID="confirm"
          />
        )
      }
    >
      {!settled && <Doubts {...shared} />}
      {ready && <Summary plan={plan} />}
      <MissingColumns plan={plan} />
      {ready && (
        <>
          <UnusedColumns {...shared} />
          <UnsaidFields {...shared} />
          <Doubts {...shared} />
          <Past {...shared} />
          <FirstRows plan={plan} />
          <NewCategories {...shared} />
          <Matches {...shared} all={answers.again === 'all'} />
          <LeftOutRows {...shared} />
        </>
      )}
      <Tabs {...shared} />
      <ColumnFields {...shared} />
    </Screen>
  );
}

function PickedFile(props: FormProps): ReactElement {
  const file = useSheetFile(props.subject);
  return file ? <ImportForm {...props} file={file} /> : <Reading subject={props.subject} />;
}

/** An import of more rows than this needs the memory that the file's cells take, so the screen lets go of them. */
const LARGE = 20_000;

export default function ImportScreen(): ReactElement {
  const { t, whole } = useTranslator();
  const { subject } = useParams<'Import'>();
  const go = useGo();
  const book = useBook();
  const act = useAction();
  const once = useOneAtATime();
  const [answers, answer] = useState<Answers>({});
  const [large, setLarge] = useState<ImportPlan>();

  async function bringIn(plan: ImportPlan): Promise<void> {
    if (!(await copyFirst(book, 'import'))) return;
    if (plan.summary.count > LARGE) setLarge(plan);
    const done = await longJob(t('sheets.importing'), (report) =>
      act((writer) => importPlan(writer, plan, stage(report, 0, 0.5)), {
        keep: 'imported',
        done: t('sheets.imported', { number: whole(plan.summary.count) }),
        onProgress: stage(report, 0.5, 1),
      }),
    );
    if (done) go.goBack();
    else setLarge(undefined);
  }
  return large ? (
    <Screen title={t(`sheets.import.${subject}`)}>
      <Summary plan={large} />
    </Screen>
  ) : (
    <PickedFile
      subject={subject}
      answers={answers}
      answer={answer}
      onConfirm={(plan) => once(() => bringIn(plan))}
    />
  );
}
