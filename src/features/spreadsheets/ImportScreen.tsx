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
import { usePlan, useSheetFile } from './useImport';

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

function ImportForm({ file, subject }: { file: SheetFile; subject: Subject }): ReactElement {
  const { t, whole } = useTranslator();
  const go = useGo();
  const book = useBook();
  const act = useAction();
  const once = useOneAtATime();
  const [answers, answer] = useState<Answers>({});
  const { result: plan, stale } = usePlan(file, subject, answers);
  if (!plan) return <Reading subject={subject} />;
  const { count } = plan.summary;
  const settled = (!plan.dateDoubt || !!plan.order) && (!plan.numberDoubt || !!plan.mark);
  const ready = settled && plan.layouts.some(({ missing }) => !missing);

  async function bringIn(planned: ImportPlan): Promise<void> {
    if (!(await copyFirst(book, 'import'))) return;
    const done = await longJob(t('sheets.importing'), (report) =>
      act((writer) => importPlan(writer, planned, stage(report, 0, 0.5)), {
        keep: 'imported',
        done: t('sheets.imported', { number: whole(count) }),
        onProgress: stage(report, 0.5, 1),
      }),
    );
    if (done) go.goBack();
  }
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
            onPress={() => once(() => bringIn(plan))}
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

export default function ImportScreen(): ReactElement {
  const { subject } = useParams<'Import'>();
  const file = useSheetFile(subject);
  return file ? <ImportForm file={file} subject={subject} /> : <Reading subject={subject} />;
}
