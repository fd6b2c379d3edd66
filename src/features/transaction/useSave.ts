import { useState } from 'react';
import type { Category } from '@/books/records';
import { useWords } from '@/i18n/useWords';
import { presetCategoryId } from '@/store/categories';
import { learnPrices, lessRecordedSales, recordTransaction } from '@/store/transactions';
import type { Writer } from '@/store/write/writer';
import { useBook } from '@/widgets/book';
import { useGo } from '@/widgets/navigation';
import { presetCategory } from '@/widgets/presetCategory';
import { useOneAtATime } from '@/widgets/useAction';
import type { RecordForm } from '@/widgets/useRecordForm';
import { amountKey, amountsAreMeant, askAboutEquipment } from './doubts';
import { toTransaction, type Draft } from './draft';

/** Asks what has to be asked, then saves. Gives true once the entry is in the book. */
export function useSave(
  form: RecordForm<Draft>,
  initial: Draft,
  saved: boolean,
  category: Category | undefined,
): () => Promise<boolean | null> {
  const words = useWords();
  const book = useBook();
  const go = useGo();
  const once = useOneAtATime();
  const [accepted] = useState(() => new Set(saved ? initial.lines.map(amountKey) : []));
  const draft = form.values;

  return () =>
    once(async () => {
      const sameItems =
        saved &&
        draft.type === initial.type &&
        draft.lines.every(({ item }) => initial.lines.some((line) => line.item?.id === item?.id));
      const { answer, name } = sameItems
        ? { answer: 'first', name: '' }
        : await askAboutEquipment(book, draft);
      if (answer === 'another') go.navigate('ItemForm', { kind: 'asset', name });
      if (answer === 'another' || answer === null) return false;
      if (category && !(await amountsAreMeant(book, draft, category.id, accepted))) return false;

      const repair = answer === 'repair' && draft.lines.length === 1;
      const type = repair ? 'expense' : draft.type;
      async function record(writer: Writer): Promise<number> {
        const categoryId = repair
          ? await presetCategoryId(writer, presetCategory(words, 'expense', 'repairs', 'wrench'))
          : category?.id;
        const typed = toTransaction({ ...draft, type }, categoryId);
        const total = await recordTransaction(
          writer,
          draft.dayTotal && !saved ? await lessRecordedSales(writer, typed) : typed,
        );
        if (type === 'sale' && !saved) await learnPrices(writer, typed.lines);
        return total;
      }
      const done = await form.save(record, {
        done: (total) => words.t(`form.saved.${type}`, { amount: words.money(total) }),
        spoken: (total) => words.t(`form.saved.${type}`, { amount: words.spoken(total) }),
      });
      return done !== null;
    });
}
