import { useState } from 'react';
import { excessOf, withHigherPrices, withOtherThings, withTotalInLines } from '@/books/entries/basket';
import { draftTotal, type Draft } from '@/books/entries/draft';
import { faultOf } from '@/books/entries/draftLine';
import { changeOf, onCredit, stillToPay, withRestLetOff } from '@/books/entries/draftPayment';
import { toTransaction } from '@/books/entries/fromDraft';
import type { Category } from '@/books/records/category';
import { useBook } from '@/hooks/book';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { presetCategory } from '@/presets/presetCategory';
import { presetCategoryId } from '@/store/commands/categories';
import { asFurtherEquipment, withLikelyEquipment } from '@/store/commands/equipmentPurchases';
import { learnPrices } from '@/store/commands/prices';
import { recordTransaction } from '@/store/commands/transactions';
import type { Writer } from '@/store/database/writer';
import { offerReceipt } from '@/widgets/LastSale';
import type { CategoryProps } from './Categories';
import type { LoadedForm } from './loadForm';
import { askAboutEquipment, askAboutExcess, askAboutRest, askWhatFor } from './questions';
import { acceptedIn, amountsAreMeant } from './unusualAmountChecks';

/** What the form shows when it cannot be saved as it is. */
interface Prompts {
  whoOwes: () => void;
  mend: (lineId: string) => void;
}

/** Asks what has to be asked, then saves. */
export function useSave(
  form: FormStore<Draft>,
  { initial, saved, categories: all }: LoadedForm,
  { category: chosen, categories }: CategoryProps,
  prompts: Prompts,
): (onDone: (draft: Draft) => void) => Promise<unknown> {
  const translator = useTranslator();
  const { t, digits } = translator;
  const book = useBook();
  const once = useOneAtATime();
  const [accepted] = useState(() => new Set(saved ? acceptedIn(initial) : []));

  /** The draft once its lines and its payment explain its total; null if the owner has more to say first. */
  async function explained(): Promise<Draft | null> {
    let draft = withTotalInLines(form.now(), digits);
    const faulty = draft.lines.find(faultOf);
    if (faulty) prompts.mend(faulty.id);
    if (faulty) return draft.lines.length > 1 ? null : draft;
    if (excessOf(draft) > 0) {
      const why = await askAboutExcess(draft);
      if (why === null) return null;
      draft = why === 'otherThings' ? withOtherThings(draft) : withHigherPrices(draft, digits);
    }
    if (stillToPay(draft) === 0) return draft;
    const answer = await askAboutRest(draft);
    if (answer === 'owed') {
      form.set({ ...draft, ...onCredit(draft) });
      prompts.whoOwes();
    }
    return answer === 'letOff' ? withRestLetOff(draft) : null;
  }

  /** Null if the owner backs out. With no amount, that is said first. */
  async function categoryOf(draft: Draft): Promise<Category | null | undefined> {
    if (chosen || categories.length === 0 || draftTotal(draft) === 0) return chosen ?? categories[0];
    const mayBeGoods = draft.type === 'expense' && !draft.lines.some(({ item }) => item);
    const goods = all.find(
      ({ type, archived, purpose }) => type === 'purchase' && !archived && purpose !== 'equipment',
    );
    return askWhatFor(categories, mayBeGoods ? goods : undefined);
  }

  async function save(onDone: (draft: Draft) => void): Promise<void> {
    const given = await explained();
    const category = given && (await categoryOf(given));
    if (!given || category === null) return;
    const draft = { ...given, type: category?.type ?? given.type };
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
      if (!saved || initial.categoryId !== categoryId) typed = await withLikelyEquipment(writer, typed);
      const total = await recordTransaction(writer, typed);
      if (saved || draft.lines.some(({ item }) => item?.salePrice === null))
        await learnPrices(writer, draft.id);
      return total;
    }
    await form.save(record, {
      onDone() {
        if (type === 'sale' && !saved) offerReceipt(draft.id, changeOf(draft) ?? 0);
        onDone(given);
      },
      done: (total) => t(`form.saved.${type}`, { amount: translator.money(total) }),
      spoken: (total) => t(`form.saved.${type}`, { amount: translator.spoken(total) }),
    });
  }
  return (onDone) => once(() => save(onDone));
}
