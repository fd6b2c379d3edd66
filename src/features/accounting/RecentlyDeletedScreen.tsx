import Trash from '@icons/trash';
import type { ReactElement } from 'react';
import { daysBetween } from '@/books/calendar/day';
import { useLive } from '@/hooks/book';
import { useToday } from '@/hooks/today';
import { useAction, useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { undo } from '@/store/commands/undo';
import { KEPT_DAYS } from '@/store/database/undoLog';
import { recentlyDeleted, type Deleted } from '@/store/queries/deleted';
import { Button } from '@/ui/Button';
import { Card, Inline } from '@/ui/Layout';
import { List } from '@/ui/List';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { EntryLine } from '@/widgets/EntryRow';

function DeletedCard({ deleted }: { deleted: Deleted }): ReactElement {
  const { t, money, day } = useTranslator();
  const act = useAction();
  const once = useOneAtATime();
  const imported = 'imported' in deleted;
  const daysLeft = KEPT_DAYS - daysBetween(deleted.day, useToday());
  const bringBack = (): Promise<unknown> =>
    once(() =>
      act(
        (writer) => undo(writer, deleted.actionId),
        imported ? { done: t('common.undone') } : { done: t('deleted.back'), undoKeeps: 'deleted' },
      ),
    );
  return (
    <Card flush style={{ marginHorizontal: space.l, marginBottom: space.s }}>
      {'imported' in deleted ? (
        <Row title={t('deleted.import', { day: day(deleted.day) })} look={{ shape: PICTURES.bookOpen }} />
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
          onPress={bringBack}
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
