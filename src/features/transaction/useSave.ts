import { useState } from 'react';
import { onCredit, stillToPay, toTransaction, type Draft } from '@/books/entries/draft';
import type { Thousandths } from '@/books/numbers/money';
import type { Category } from '@/books/records/category';
import { useBook } from '@/hooks/book';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { presetCategory } from '@/presets/presetCategory';
import { presetCategoryId } from '@/store/commands/categories';
import { asFurtherEquipment } from '@/store/commands/equipmentPurchases';
import { learnPrices } from '@/store/commands/prices';
import { recordDayTotal, recordTransaction } from '@/store/commands/transactions';
import type { Writer } from '@/store/database/writer';
import { askAboutEquipment, askAboutRest } from './questions';
import { acceptedIn, amountsAreMeant } from './unusualAmountChecks';

/** Asks what has to be asked, then saves. */
export function useSave(
  form: FormStore<Draft>,
  initial: Draft,
  saved: boolean,
  category: Category | undefined,
  askWhoOwes: () => void,
): (onDone: () => void) => Promise<unknown> {
  const translator = useTranslator();
  const book = useBook();
  const once = useOneAtATime();
  const [accepted] = useState(() => new Set(saved ? acceptedIn(initial) : []));

  async function isSettled(draft: Draft): Promise<boolean> {
    const rest = stillToPay(draft);
    if (rest === 0) return true;
    const answer = await askAboutRest(rest);
    if (answer === 'letOff') form.set({ discount: (draft.discount || 0) + rest });
    if (answer === 'owed') {
      form.set(onCredit(draft));
      askWhoOwes();
    }
    return answer === 'letOff';
  }

  return (onDone) =>
    once(async () => {
      if (!(await isSettled(form.now()))) return;
      const draft = form.now();
      const equipment = await askAboutEquipment(book, draft, saved ? initial : null);
      if (!equipment) return;
      if (category && !(await amountsAreMeant(book, draft, category.id, accepted))) return;

      const repair = [...equipment.values()].includes('repair') && draft.lines.length === 1;
      const further = [...equipment].flatMap(([itemId, answer]) => (answer === 'another' ? itemId : []));
      const type = repair ? 'expense' : draft.type;
      async function record(writer: Writer): Promise<number> {
        const categoryId = repair
          ? await presetCategoryId(writer, presetCategory(translator, 'expense', 'repairs', 'wrench'))
          : category?.id;
        let typed = toTransaction({ ...draft, type }, categoryId);
        for (const itemId of further) typed = await asFurtherEquipment(writer, typed, itemId);
        if (draft.dayTotal)
          return recordDayTotal(writer, { ...typed, amount: draft.lines[0]?.amount as Thousandths });
        const total = await recordTransaction(writer, typed);
        if (saved || draft.lines.some(({ item }) => item?.salePrice === null))
          await learnPrices(writer, draft.id);
        return total;
      }
      await form.save(record, {
        onDone,
        done: (total) => translator.t(`form.saved.${type}`, { amount: translator.money(total) }),
        spoken: (total) => translator.t(`form.saved.${type}`, { amount: translator.spoken(total) }),
      });
    });
}
