import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ItemKind, TransactionType } from '@/books/records/kinds';
import { useProfile } from '@/hooks/book';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { PickerField } from '@/ui/fields/PickerField';
import { lookOf } from '@/ui/pictures/looks';
import { ItemSheet } from '@/widgets/ItemPicker';
import type { Draft } from '@/books/entries/draft';
import { withItem, type DraftLine } from '@/books/entries/draftLine';
import { useShelfItem } from './useShelfItem';

/** Equipment is sold from its own page, where its remaining value goes with it. */
export function linkableKinds(type: TransactionType): ItemKind[] {
  if (type === 'purchase') return ['stock', 'asset'];
  return type === 'sale' || type === 'otherIncome' ? ['stock', 'service'] : ['stock', 'service', 'asset'];
}

/** Swaps or unlinks the item of an entry of one line. A linked item shows even while Inventory is off. */
export function LinkedItem({ form }: { form: FormStore<Draft> }): ReactElement | null {
  const { t, digits } = useTranslator();
  const { modules } = useProfile();
  const withShelfItem = useShelfItem(form);
  const [open, setOpen] = useState(false);
  const { type } = useFields(form, ['type']).values;
  const linked = useStore(form.state, ({ values: { lines } }) =>
    lines.length === 1 ? lines[0]?.item : undefined,
  );
  if (linked === undefined || (!modules.inventory && !linked)) return null;
  const change = (how: (line: DraftLine) => DraftLine): void =>
    form.set({ lines: form.now().lines.map(how) });
  const unlink = (): void => {
    setOpen(false);
    change((line) => ({ ...line, item: null, inPacks: false, byAmount: false }));
  };
  return (
    <>
      <PickerField
        label={t('common.item')}
        text={linked?.name ?? t('form.noItem')}
        look={linked ? lookOf(linked) : undefined}
        onPress={() => setOpen(true)}
        testID="linked-item"
      />
      {open && (
        <ItemSheet
          title={t('common.item')}
          kinds={linkableKinds(type)}
          chosen={linked?.id}
          onPick={({ id }) =>
            withShelfItem(id, (item) => change((line) => withItem(line, item, type, digits)))
          }
          onClose={() => setOpen(false)}
          footer={linked && <Button kind="soft" label={t('form.noItem')} onPress={unlink} testID="no-item" />}
        />
      )}
    </>
  );
}
