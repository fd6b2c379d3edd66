import { ValidationError } from '@/books/errors';
import type { NewLoan } from '@/books/plan/debts';
import { checkOffer, costOf, quoteOf } from '@/books/plan/offer';
import type { Outlook } from '@/books/plan/projection';
import type { Offer } from '@/books/plan/records';
import { newId } from '@/books/records/id';
import { useRecordForm, type RecordForm } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { keepOffer } from '@/store/commands/loans';
import { quoteValues, typedQuote, type QuoteValues } from '@/widgets/QuoteFields';

type OfferValues = QuoteValues & { id: string; name: string; amount: number | null };

function offerValues(offer: Partial<Omit<Offer, 'quote'> & NewLoan>): OfferValues {
  const { id = newId(), name = '', amount = null, quote = null } = offer;
  return { id, name, amount, ...quoteValues(quote) };
}

/** What a check gives, or its refusal. */
export function orRefusal<Result>(work: () => Result): Result | ValidationError {
  try {
    return work();
  } catch (error) {
    if (error instanceof ValidationError) return error;
    throw error;
  }
}

export interface OfferForm extends Pick<RecordForm<OfferValues>, 'values' | 'field' | 'isDirty'> {
  /** Null until the form holds a whole offer. */
  offer: Offer | null;
  /** Keeps what is typed, and shows another offer, or an empty form for the same amount. */
  open(other?: Offer): Promise<void>;
  drop(id: string): Promise<void>;
}

/** The offer that is being typed, which starts as the plan's own loan. It is checked at every key. */
export function useOfferForm({ toCome, today, digits }: Outlook): OfferForm {
  const translator = useTranslator();
  const { t } = translator;
  const form = useRecordForm(offerValues(toCome.loan ?? {}));
  const { values } = form;
  const { id, name, amount } = values;
  const answer = orRefusal(() => costOf(checkOffer(amount, typedQuote(values), today, digits)));
  const cost = answer instanceof ValidationError ? null : answer;
  const offer = cost && { id, name, amount: cost.terms.amount, quote: quoteOf(cost.terms) };
  const wrong = answer instanceof ValidationError ? answer : null;
  const at = wrong?.field === 'yearlyRate' ? 'rate' : (wrong?.field ?? 'amount');
  const blank = (): OfferValues => offerValues(amount === null ? {} : { amount });
  return {
    values,
    isDirty: form.isDirty,
    offer,
    field(path) {
      const bound = form.field(path);
      // A field that is still empty is not wrong yet.
      return wrong && at === path && bound.value !== null
        ? { ...bound, error: translator.problem(wrong) }
        : bound;
    },
    async open(other) {
      if (other?.id === id) return;
      const done = other ? undefined : t('loan.kept');
      if (!offer || (await form.save((writer) => keepOffer(writer, id, offer), { done })))
        form.reset(other ? offerValues(other) : blank());
    },
    async drop(dropped) {
      const gone = await form.save((writer) => keepOffer(writer, dropped, null), {
        done: t('common.deleted'),
      });
      if (gone && dropped === id) form.reset(blank());
    },
  };
}
