import ChevronLeft from '@icons/chevron-left';
import { useRef, useState, type ReactElement } from 'react';
import { looksLikeSlippedCount } from '@/books/entries/unusualAmounts';
import type { Key } from '@/books/numbers/keypad';
import { newId } from '@/books/records/id';
import { isInLot, type TagLink } from '@/books/records/tag';
import type { ItemWithStock } from '@/books/stock/movement';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useToday } from '@/hooks/today';
import { useSettled } from '@/hooks/useSettled';
import { useTranslator } from '@/i18n/useTranslator';
import { Button, IconButton } from '@/ui/Button';
import { FieldError } from '@/ui/fields/Field';
import { Keypad } from '@/ui/fields/Keypad';
import { PadInput, type PadTarget } from '@/ui/fields/PadInput';
import { Inline, Stack } from '@/ui/Layout';
import { confirm, notify } from '@/ui/overlays/overlays';
import { lookOfItem } from '@/ui/pictures/itemLook';
import { Picture } from '@/ui/pictures/Picture';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TagChip } from '@/widgets/TagPicker';
import { MissingReason, type Missing } from './MissingReason';

/** What was saved for one item. Saving it again corrects the same entry. */
export interface Counted {
  id: string;
  quantity: number | null;
  reason: Missing;
  tag: TagLink | null;
}

interface Props {
  item: ItemWithStock;
  title: string;
  saved?: Counted;
  /** Why goods are most likely to be missing in these books. */
  likely: Missing;
  /** The activity that the item is usually for. */
  usualTag: TagLink | null;
  onBack?: () => void;
  onNext: (counted: Counted | null) => void;
}

/** Each item is saved as it is counted, so the walk can be left at any point. */
export function CountOne({ item, title, saved, likely, usualTag, onBack, onNext }: Props): ReactElement {
  const { t, quantity } = useTranslator();
  const date = useToday();
  const pad = useRef<PadTarget>(null);
  const [first] = useState<Counted>(
    () => saved ?? { id: newId(), quantity: item.quantity, reason: likely, tag: usualTag },
  );
  const form = useRecordForm(first);
  const { id, quantity: found, reason, tag } = form.values;
  const ready = useSettled() || found !== first.quantity;
  const short = found !== null && found < item.quantity;
  const asksWhy = short && !isInLot({ tag });
  const counted = form.field('quantity');

  const isMeant = async (): Promise<boolean> =>
    !found ||
    !looksLikeSlippedCount(found, item.quantity) ||
    confirm({
      title: t('count.reallyFound', { quantity: quantity(found, item.unit) }),
      message: t('count.surplus', {
        extra: quantity(found - item.quantity, item.unit),
        quantity: quantity(item.quantity, item.unit),
      }),
      look: lookOfItem(item),
      label: t('form.unusual.yes'),
      dismiss: t('form.unusual.no'),
    });

  async function save(): Promise<void> {
    if (!ready || !(await isMeant())) return;
    // Why goods are missing is stored only where she was asked.
    const count = {
      id,
      kind: 'count',
      itemId: item.id,
      date,
      quantity: found as number,
      reason: asksWhy ? reason : null,
      tag,
    } as const;
    const done = t('count.saved', { item: item.name, quantity: quantity(found || 0, item.unit) });
    if (await form.save((writer) => writer.put('entries', [count]), { done })) onNext(form.values);
  }

  function press(key: Key): void {
    // The last item's notice would stand over the keys.
    notify(null);
    pad.current?.press(key);
  }

  const footer = (
    <>
      {short && !asksWhy && (
        <Text testID="into-lot">
          {t('count.intoLot', { quantity: quantity(item.quantity - found, item.unit) })}
        </Text>
      )}
      {asksWhy && (
        <MissingReason
          label={t('count.missing', { quantity: quantity(item.quantity - found, item.unit) })}
          {...form.field('reason')}
        />
      )}
      <Inline wrap>
        {onBack && (
          <IconButton icon={ChevronLeft} label={t('common.previous')} onPress={onBack} testID="previous" />
        )}
        <Button
          grow
          kind="soft"
          label={t('count.skip')}
          disabled={!ready}
          onPress={() => onNext(null)}
          testID="skip"
        />
        <Button grow label={t('common.next')} disabled={!ready} onPress={save} testID="save" />
      </Inline>
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Stack gap="s">
        <Inline>
          <Picture {...lookOfItem(item)} />
          <Stack grow gap="none">
            <Text type="strong" testID="counted-item">
              {item.name}
            </Text>
            <Text type="caption" colour="muted">
              {t('count.booksSay', { quantity: quantity(item.quantity, item.unit) })}
            </Text>
          </Stack>
          <TagChip {...form.field('tag')} />
        </Inline>
        <Inline>
          <PadInput
            {...counted}
            ref={pad}
            large
            active
            kind="quantity"
            label={t('count.found')}
            onActivate={() => undefined}
            onSubmit={save}
          />
        </Inline>
        <FieldError {...counted} />
        <Keypad onKey={press} />
      </Stack>
    </Screen>
  );
}
