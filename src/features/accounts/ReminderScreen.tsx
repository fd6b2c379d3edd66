import Message from '@icons/message-circle';
import MessageText from '@icons/message-square-text';
import Pencil from '@icons/pencil';
import Phone from '@icons/phone';
import Share from '@icons/share-2';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { hasCountryCode, smsLink, whatsAppLink } from '@/books/people/links';
import { useLive, useProfile } from '@/hooks/book';
import { useParams } from '@/hooks/navigation';
import { openLink } from '@/hooks/openLink';
import { share } from '@/hooks/shareOrPrint';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { getReminder } from '@/store/commands/reminders';
import { getDebt } from '@/store/queries/debts';
import { Button } from '@/ui/Button';
import { actionChip } from '@/ui/Chip';
import { Card, Inline } from '@/ui/Layout';
import type { IconShape } from '@/ui/pictures/Icon';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { EditAccountSheet } from '@/widgets/EditAccountSheet';
import { reminderText } from './reminderText';
import { useMessageLanguage } from './useMessageLanguage';
import { WordingSheet } from './WordingSheet';

/** A reminder in the customer's language, to read before it goes to the phone's own apps. */
export default function ReminderScreen(): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const { name: business } = useProfile();
  const { translator, choice } = useMessageLanguage();
  const debt = useLive(getDebt, useParams<'Reminder'>().accountId);
  const reminder = useLive(getReminder, translator.language);
  const [editing, setEditing] = useState<'wording' | 'phone'>();
  if (!debt || !reminder) return <Screen title={t('reminder.title')} />;

  const { name, phone, balance, since } = debt;
  const values = { name, business, amount: translator.money(balance), day: translator.day(since ?? today) };
  const text = reminderText(translator, reminder, values);
  const back = (): void => setEditing(undefined);
  const link = (testID: string, icon: IconShape, label: string, address: string): ReactElement => (
    <Button grow icon={icon} label={label} onPress={() => openLink(address)} testID={testID} />
  );
  const footer =
    phone === '' ? (
      <Button icon={Share} label={t('common.share')} onPress={() => share(text)} testID="share" />
    ) : (
      <Inline wrap>
        {link('send-sms', MessageText, t('reminder.sms'), smsLink(phone, text, Platform.OS))}
        {hasCountryCode(phone) && link('send-whatsapp', Message, 'WhatsApp', whatsAppLink(phone, text))}
      </Inline>
    );
  return (
    <Screen title={t('reminder.title')} footer={footer}>
      {choice}
      <Card testID="message">
        <Text>{text}</Text>
      </Card>
      <Inline wrap>
        {actionChip('edit-wording', Pencil, t('reminder.change'), () => setEditing('wording'))}
        {phone !== '' && actionChip('share', Share, t('common.share'), () => share(text))}
        {!hasCountryCode(phone) &&
          actionChip('add-phone', Phone, t(phone === '' ? 'reminder.addPhone' : 'reminder.addCode'), () =>
            setEditing('phone'),
          )}
      </Inline>
      {editing === 'wording' && <WordingSheet {...{ translator, reminder, values }} onClose={back} />}
      {editing === 'phone' && <EditAccountSheet kind="customer" account={debt} onClose={back} />}
    </Screen>
  );
}
