import Spreadsheet from '@icons/file-spreadsheet';
import Trash from '@icons/trash';
import type { ReactElement } from 'react';
import { daysBetween, type Day } from '@/books/calendar/day';
import { useLive } from '@/hooks/book';
import { useToday } from '@/hooks/today';
import { useAction, useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { undo } from '@/store/commands/undo';
import type { Command } from '@/store/database/perform';
import { KEPT_DAYS } from '@/store/database/undoLog';
import { recentlyDeleted, type Deleted } from '@/store/queries/deleted';
import type { ImportSummary } from '@/store/sheets/summary';
import { Button } from '@/ui/Button';
import { Card, Inline } from '@/ui/Layout';
import { List } from '@/ui/List';
import { confirm } from '@/ui/overlays/overlays';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { EntryLine } from '@/widgets/EntryRow';

function ImportLine({ summary, on }: { summary: ImportSummary | null; on: Day }): ReactElement {
  const { t, day, whole, money, labelled } = useTranslator();
  const look = { shape: Spreadsheet };
  if (!summary) return <Row title={t('deleted.import', { day: day(on) })} look={look} />;
  const { file, count, income, outflow } = summary;
  return (
    <Row
      title={file}
      detail={`${t('deleted.rows', { count, number: whole(count) })} · ${t('deleted.imported', { day: day(on) })}`}
      look={look}
      testID="imported-file"
    >
      {income > 0 && (
        <Text type="caption" colour="in">
          {labelled(t('common.income'), money(income))}
        </Text>
      )}
      {outflow > 0 && (
        <Text type="caption" colour="out">
          {labelled(t('common.expenses'), money(outflow))}
        </Text>
      )}
    </Row>
  );
}

function DeletedCard({ deleted }: { deleted: Deleted }): ReactElement {
  const { t, money, day } = useTranslator();
  const act = useAction();
  const once = useOneAtATime();
  const imported = 'imported' in deleted;
  const daysLeft = KEPT_DAYS - daysBetween(deleted.day, useToday());
  async function takeBack(): Promise<unknown> {
    const command: Command = (writer) => undo(writer, deleted.actionId);
    if (!('imported' in deleted)) return act(command, { done: t('deleted.back'), undoKeeps: 'deleted' });
    const agreed = await confirm({
      title: t('deleted.undoImport'),
      content: (
        <Card flush>
          <ImportLine summary={deleted.imported} on={deleted.day} />
        </Card>
      ),
      message: t('deleted.undoImportMeans'),
      label: t('deleted.takeOut'),
      danger: true,
    });
    return agreed && act(command, { done: t('common.undone') });
  }
  return (
    <Card flush style={{ marginHorizontal: space.l, marginBottom: space.s }}>
      {'imported' in deleted ? (
        <ImportLine summary={deleted.imported} on={deleted.day} />
      ) : 'entry' in deleted ? (
        <EntryLine dated entry={deleted.entry} testID="entry" />
      ) : (
        <Row
          title={deleted.name}
          detail={deleted.event && t('deleted.stockChange', { day: day(deleted.event.date) })}
          look={{ shape: Trash, tint: 'neutral' }}
          figure={deleted.amount === undefined ? undefined : money(deleted.amount)}
        />
      )}
      <Inline wrap apart style={{ paddingHorizontal: space.l, paddingBottom: space.m }}>
        <Text type="caption" colour="muted">
          {t('deleted.daysLeft', { count: Math.min(KEPT_DAYS, Math.max(1, daysLeft)) })}
        </Text>
        <Button
          kind="soft"
          icon={PICTURES.undo}
          label={t(imported ? 'common.undo' : 'deleted.bringBack')}
          onPress={() => once(takeBack)}
          testID="bring-back"
        />
      </Inline>
    </Card>
  );
}

export default function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslator();
  const deleted = useLive(recentlyDeleted, useToday());
  return (
    <Screen list title={t('deleted.title')}>
      <List
        data={deleted}
        keyExtractor={({ actionId }) => String(actionId)}
        renderItem={({ item }) => <DeletedCard deleted={item} />}
        ListEmptyComponent={
          deleted && <EmptyState look={{ shape: Trash, tint: 'neutral' }} text={t('deleted.empty')} />
        }
      />
    </Screen>
  );
}
