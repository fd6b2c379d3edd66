import FilePlus from '@icons/file-plus';
import FileX from '@icons/file-x';
import Trash from '@icons/trash';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { openAside } from '@/hooks/aside';
import { useTranslator } from '@/i18n/useTranslator';
import { Button, IconButton } from '@/ui/Button';
import { confirm } from '@/ui/overlays/overlays';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { COLUMN } from '@/ui/theme';
import { OverviewBody } from './OverviewBody';
import { RefusedSheet } from './RefusedSheet';
import { useBackButton } from './useBackButton';
import { useOverview } from './useOverview';

/** From this width on, the group and the businesses stand side by side. */
const TWO_COLUMNS = 840;

const close = (): void => openAside(null);

export function OverviewScreen(): ReactElement {
  const { t } = useTranslator();
  const { businesses, refused, closeRefused, add, keep } = useOverview();
  const { width } = useWindowDimensions();
  const filled = !!businesses && businesses.length > 0;
  const wide = filled && width >= TWO_COLUMNS;
  useBackButton(close);

  async function empty(): Promise<void> {
    const label = t('overview.empty');
    if (await confirm({ title: label, message: t('overview.emptyWhat'), label, danger: true }))
      await keep([]);
  }
  const addButton = businesses && (
    <Button icon={FilePlus} label={t('overview.add')} onPress={add} testID="add-summaries" />
  );
  return (
    <View style={{ flex: 1, alignSelf: 'center', width: wide ? Math.min(width, 2 * COLUMN) : '100%' }}>
      <Screen
        list={filled}
        title={t('overview.title')}
        onBack={close}
        actions={
          filled && (
            <IconButton icon={Trash} label={t('overview.empty')} onPress={empty} testID="empty-overview" />
          )
        }
        footer={
          businesses === null ? (
            <Button kind="danger" label={t('overview.empty')} onPress={empty} testID="empty-overview" />
          ) : (
            addButton
          )
        }
      >
        {filled && <OverviewBody businesses={businesses} wide={wide} onKeep={keep} />}
        {businesses === undefined && <Text colour="muted">{t('common.working')}</Text>}
        {businesses === null && (
          <EmptyState look={{ shape: FileX, tint: 'out' }} text={t('overview.unread')} />
        )}
        {businesses?.length === 0 && (
          <EmptyState
            look={{ shape: PICTURES.users }}
            text={t('overview.none', { reports: t('common.reports'), button: t('summary.title') })}
          />
        )}
      </Screen>
      {refused.length > 0 && <RefusedSheet refused={refused} onClose={closeRefused} />}
    </View>
  );
}
