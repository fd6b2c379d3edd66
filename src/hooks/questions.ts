import CalendarCheck from '@icons/calendar-check';
import Check from '@icons/check';
import ClipboardCheck from '@icons/clipboard-check';
import Plus from '@icons/plus';
import { monthOf } from '@/books/calendar/day';
import type { Answers, QuestionTopic } from '@/books/errors';
import { currentTranslator } from '@/i18n/useTranslator';
import { ask, confirm, type Dialog, type Option } from '@/ui/overlays/overlays';
import { lookOf, WARNING } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';

type Topic<Kind extends QuestionTopic['kind']> = Extract<QuestionTopic, { kind: Kind }>;

/** A question with two answers that both go ahead. */
async function either(
  answer: keyof Answers,
  dialog: Omit<Dialog<boolean>, 'options'>,
  [yes, no]: Omit<Option<boolean>, 'value'>[],
): Promise<Answers | null> {
  const options = [yes, no].map(
    (option, place) => ({ kind: 'soft', ...option, value: place === 0 }) as Option<boolean>,
  );
  const chosen = await ask({ ...dialog, options });
  return chosen === null ? null : { [answer]: chosen };
}

async function askAboutShortfall(topic: Topic<'shortfall'>, deleting: boolean): Promise<Answers | null> {
  const { t, quantity } = currentTranslator();
  const values = { item: topic.itemName, left: quantity(topic.left), missing: quantity(topic.missing) };
  const each = topic.all.map(({ itemName, left }) =>
    t('stockQuestion.itemLeft', { item: itemName, left: quantity(left) }),
  );
  const agreed = await confirm({
    title: t(
      each.length > 1
        ? 'stockQuestion.severalShort'
        : topic.direct
          ? 'stockQuestion.onlyLeft'
          : 'stockQuestion.notEnough',
      values,
    ),
    message:
      each.length > 1
        ? each.join('\n')
        : t(
            `stockQuestion.${!topic.direct ? 'othersShort' : topic.left > 0 ? 'goesToZero' : 'noneNoted'}`,
            values,
          ),
    look: WARNING,
    label: t(deleting ? 'stockQuestion.deleteAnyway' : 'stockQuestion.saveAnyway'),
  });
  return agreed ? { allowShortfall: true } : null;
}

/** Puts a command's question to the user. Gives null if she backs out. */
export async function answerTo(topic: QuestionTopic, deleting: boolean): Promise<Answers | null> {
  const { t, money, nameOf, day, month } = currentTranslator();
  switch (topic.kind) {
    case 'shortfall':
      return askAboutShortfall(topic, deleting);
    case 'sameDay':
      return either(
        'coversSameDay',
        {
          title: t('stockQuestion.sameDayTitle'),
          message: t('stockQuestion.sameDay', { item: topic.itemName }),
          look: { shape: PICTURES.package },
        },
        [
          { label: t('stockQuestion.before'), testID: 'came-before' },
          { label: t('stockQuestion.after'), testID: 'came-after' },
        ],
      );
    case 'inCount':
      return either(
        'coversSameDay',
        {
          title: t('questions.inCount.title'),
          message: t(topic.arrived ? 'questions.inCount.more' : 'questions.inCount.fewer', {
            item: topic.itemName,
          }),
          look: { shape: ClipboardCheck },
        },
        [
          { label: t('questions.inCount.yes'), icon: Check, testID: 'in-count' },
          { label: t('questions.inCount.no'), icon: Plus, testID: 'after-count' },
        ],
      );
    case 'pastCost':
      return either(
        'correctsPast',
        {
          title: t('questions.pastCost.title'),
          message: t('questions.pastCost.text', { item: topic.itemName, month: month(monthOf(topic.since)) }),
          look: { shape: CalendarCheck },
        },
        [
          { label: t('questions.pastCost.yes'), testID: 'from-the-start' },
          { label: t('questions.pastCost.no'), testID: 'from-today' },
        ],
      );
    case 'sameEquipment':
      return either(
        'sameEquipment',
        {
          title: t(topic.paying ? 'form.equipment.title' : 'questions.sameEquipment.title'),
          message: t('questions.sameEquipment.text', {
            item: topic.itemName,
            day: day(topic.day),
            amount: money(topic.amount),
          }),
          look: lookOf({ kind: 'asset' }),
        },
        [
          { label: t('questions.sameEquipment.yes'), icon: Check, testID: 'same-equipment' },
          { label: t('questions.sameEquipment.no'), icon: Plus, testID: 'other-equipment' },
        ],
      );
    case 'inDayTotal':
      return either(
        'inDayTotal',
        {
          title: t('questions.inDayTotal.title'),
          message: t('questions.inDayTotal.text', { amount: money(topic.total) }),
          look: { shape: CalendarCheck },
        },
        [
          { label: t('questions.inDayTotal.yes'), icon: Check, testID: 'in-total' },
          { label: t('questions.inDayTotal.no'), icon: Plus, testID: 'on-top' },
        ],
      );
    case 'sameMoney': {
      const values = { name: nameOf(topic.person), amount: money(topic.amount) };
      const text = topic.person.kind === 'customer' ? 'collected' : 'paid';
      return either(
        'sameMoney',
        {
          title: t('questions.sameMoney.title'),
          message: t(`questions.sameMoney.${text}`, values),
          look: lookOf(topic.person),
        },
        [
          { label: t('questions.sameMoney.yes'), icon: Check, testID: 'same-money' },
          { label: t('questions.sameMoney.no'), icon: Plus, testID: 'other-money' },
        ],
      );
    }
    case 'overpaidLoan': {
      const values = { owed: money(topic.owed), excess: money(topic.excess) };
      return either(
        'excessIsInterest',
        {
          title: t('questions.overpaidLoan.title', values),
          message: t('questions.overpaidLoan.text', values),
          look: lookOf({ kind: 'loan' }),
        },
        [
          { label: t('questions.overpaidLoan.yes'), kind: 'main', testID: 'confirm' },
          { label: t('questions.overpaidLoan.no'), testID: 'paid-ahead' },
        ],
      );
    }
    case 'overpaidDebt': {
      const values = { name: nameOf(topic.person), owed: money(topic.owed), excess: money(topic.excess) };
      const agreed = await confirm({
        title: t('form.unusual.title'),
        message: t(
          `questions.overpaidDebt.${topic.person.kind === 'customer' ? 'customer' : 'supplier'}`,
          values,
        ),
        look: WARNING,
        label: t('form.unusual.yes'),
        dismiss: t('form.unusual.no'),
      });
      return agreed ? { allowAdvance: true } : null;
    }
    case 'overLimit': {
      const values = { name: nameOf(topic.person), owed: money(topic.owed), limit: money(topic.limit) };
      const agreed = await confirm({
        title: t('questions.overLimit.title'),
        message: t('questions.overLimit.text', values),
        look: WARNING,
        label: t('stockQuestion.saveAnyway'),
      });
      return agreed ? { allowOverLimit: true } : null;
    }
    case 'sameName': {
      const agreed = await confirm({
        title: t('questions.sameName.title', { name: topic.name }),
        message: t('questions.sameName.text'),
        look: WARNING,
        label: t('questions.sameName.yes'),
        dismiss: t('questions.sameName.no'),
      });
      return agreed ? { allowSameName: true } : null;
    }
  }
}
