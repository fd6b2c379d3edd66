import Repeat from '@icons/repeat';
import Trash from '@icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Draft } from '@/books/entries/draft';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { Card, Inline } from '@/ui/Layout';
import { Icon, type IconShape } from '@/ui/pictures/Icon';
import { PICTURES } from '@/ui/pictures/pictures';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useDeleteEntry } from '@/widgets/DeleteEntry';

function Action({
  name,
  icon,
  label,
  onPress,
}: {
  name: string;
  icon: IconShape;
  label: string;
  onPress: () => unknown;
}): ReactElement {
  const colour = name === 'delete' ? 'out' : 'accent';
  return (
    <Touchable onPress={onPress} testID={name} style={styles.action}>
      <Icon shape={icon} colour={colour} />
      <Text type="small" colour={colour}>
        {label}
      </Text>
    </Touchable>
  );
}

/** What can be done with an entry that is in the book. */
export function SavedActions({ draft, leave }: { draft: Draft; leave: () => void }): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  const remove = useDeleteEntry();
  const entryId = draft.id;
  const isSale = draft.type === 'sale';
  const canGoBack =
    isSale || (draft.type === 'purchase' && draft.lines.some(({ item }) => item?.kind !== 'asset'));
  return (
    <Card flush>
      <Inline wrap gap="none">
        <Action
          name="again"
          icon={Repeat}
          label={t('form.again')}
          onPress={() => go.replace('TransactionForm', { againId: entryId })}
        />
        {isSale && (
          <Action
            name="receipt"
            icon={PICTURES.receipt}
            label={t('receipt.title')}
            onPress={() => go.navigate('Receipt', { entryId })}
          />
        )}
        {canGoBack && (
          <Action
            name="refund"
            icon={PICTURES.undo}
            label={t(isSale ? 'refund.refund.title' : 'refund.supplierReturn.title')}
            onPress={() => go.replace('RefundForm', { originalId: entryId })}
          />
        )}
        <Action
          name="delete"
          icon={Trash}
          label={t('common.delete')}
          onPress={async () => (await remove(entryId)) && leave()}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: space.xs, paddingVertical: 6 },
});
