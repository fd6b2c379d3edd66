import { useState, type ReactElement } from 'react';
import type { ItemKind, TransactionType } from '@/books/kinds';
import { useWords } from '@/i18n/useWords';
import { Button } from '@/ui/Button';
import { lookOf } from '@/ui/looks';
import { PickerField } from '@/ui/PickerField';
import { useProfile } from '@/widgets/book';
import { ItemSheet } from '@/widgets/ItemPicker';
import type { FormStore } from '@/widgets/useFormStore';
import { useFields } from '@/widgets/useRecordForm';
import { withItem, type Draft } from './draft';

/** Equipment is sold from its own page, where its remaining value goes with it. */
export function linkableKinds(type: TransactionType): ItemKind[] {
  if (type === 'purchase') return ['stock', 'asset'];
  return type === 'sale' || type === 'otherIncome' ? ['stock', 'service'] : ['stock', 'service', 'asset'];
}

/** Swaps or unlinks the item of an entry of one line. A linked item shows even while Inventory is off. */
export function LinkedItem({ form }: { form: FormStore<Draft> }): ReactElement | null {
  const { t, digits } = useWords();
  const { modules } = useProfile();
  const [open, setOpen] = useState(false);
  const { lines, type, dayTotal } = useFields(form).values;
  const [line, second] = lines;
  if (!line || second || dayTotal || (!modules.inventory && !line.item)) return null;
  const unlink = (): void => {
    setOpen(false);
    form.set({ lines: [{ ...line, item: null, inPacks: false }] });
  };
  return (
    <>
      <PickerField
        label={t('common.item')}
        text={line.item?.name ?? t('form.noItem')}
        look={line.item ? lookOf(line.item) : undefined}
        onPress={() => setOpen(true)}
        testID="linked-item"
      />
      {open && (
        <ItemSheet
          title={t('common.item')}
          kinds={linkableKinds(type)}
          chosen={line.item?.id}
          onPick={(item) => form.set({ lines: [withItem(line, item, type, digits)] })}
          onClose={() => setOpen(false)}
          footer={
            line.item && <Button kind="soft" label={t('form.noItem')} onPress={unlink} testID="no-item" />
          }
        />
      )}
    </>
  );
}
