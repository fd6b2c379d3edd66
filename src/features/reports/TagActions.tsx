import Lock from '@icons/lock';
import LockOpen from '@icons/lock-open';
import Plus from '@icons/plus';
import Trash from '@icons/trash';
import type { ReactElement } from 'react';
import { lotOn } from '@/books/lots/lot';
import type { TransactionType } from '@/books/records/kinds';
import { linkTo, type Tag } from '@/books/records/tag';
import { useBook } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useAction, useDelete } from '@/hooks/useAction';
import { useSettled } from '@/hooks/useSettled';
import { useTranslator } from '@/i18n/useTranslator';
import { closeTag, deleteTag } from '@/store/commands/tags';
import { withDays } from '@/store/queries/lots';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Inline } from '@/ui/Layout';
import { confirm } from '@/ui/overlays/overlays';
import { MONEY_IN, MONEY_OUT } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { lookOfTag } from '@/ui/pictures/tagLook';

export function AddTagButton(): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  return <Button icon={Plus} label={t('tags.add')} onPress={() => go.navigate('TagForm')} testID="add-tag" />;
}

/** Start an entry that has this tag. */
export function TagEntryButtons({ tag }: { tag: Tag }): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  const add = (type: TransactionType) => (): void =>
    go.navigate('TransactionForm', { type, tag: linkTo(tag) });
  return (
    <Inline>
      <Button
        grow
        kind="in"
        icon={MONEY_IN.shape}
        label={t('types.sale')}
        onPress={add('sale')}
        testID="tag-sale"
      />
      <Button
        grow
        kind="out"
        icon={MONEY_OUT.shape}
        label={t('types.purchase')}
        onPress={add('purchase')}
        testID="tag-purchase"
      />
    </Inline>
  );
}

const GROW = { flexGrow: 1 };

/** It turns into its opposite, so the second tap of a double tap must find it asleep. */
function CloseChip({ tag }: { tag: Tag }): ReactElement {
  const { t, money } = useTranslator();
  const book = useBook();
  const act = useAction();
  const today = useToday();
  const settled = useSettled();
  const closed = tag.closedOn !== null;

  async function toggle(): Promise<void> {
    const [lot] = closed || tag.kind !== 'lot' ? [] : await book.read((db) => withDays(db, [tag]));
    const held = lot ? lotOn(lot, today).held : 0;
    const agreed =
      held === 0 ||
      (await confirm({
        title: t('tags.closeQuestion', { name: tag.name }),
        message: t('tags.closeCharges', { amount: money(held) }),
        look: lookOfTag(tag),
        label: t('tags.close'),
      }));
    if (agreed)
      await act((writer) => closeTag(writer, tag.id, !closed), {
        done: t(closed ? 'tags.stillOpen' : 'tags.closed'),
      });
  }
  return (
    <Chip
      style={GROW}
      icon={closed ? LockOpen : Lock}
      label={t(closed ? 'tags.reopen' : 'tags.close')}
      disabled={!settled}
      onPress={toggle}
      testID="close-tag"
    />
  );
}

export function TagActions({ tag }: { tag: Tag }): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  const askToDelete = useDelete();
  const remove = async (): Promise<unknown> =>
    (await askToDelete(t('form.deleteQuestion'), (writer) => deleteTag(writer, tag.id))) && go.goBack();

  return (
    <Inline wrap>
      <CloseChip key={tag.closedOn} tag={tag} />
      <Chip
        style={GROW}
        icon={PICTURES.pencil}
        label={t('common.edit')}
        onPress={() => go.navigate('TagForm', { tagId: tag.id })}
        testID="edit"
      />
      <Chip style={GROW} icon={Trash} label={t('common.delete')} onPress={remove} testID="delete" />
    </Inline>
  );
}
