import Gauge from '@icons/gauge';
import Phone from '@icons/phone';
import StickyNote from '@icons/sticky-note';
import type { ReactElement } from 'react';
import { callLink } from '@/books/people/links';
import { openLink } from '@/hooks/openLink';
import { useTranslator } from '@/i18n/useTranslator';
import type { AccountWithBalance } from '@/store/queries/lookups';
import { Card } from '@/ui/Layout';
import { Row } from '@/ui/Row';

/** What the owner has noted of a person, if anything. */
export function Contact({ person }: { person: AccountWithBalance }): ReactElement | null {
  const { t, money } = useTranslator();
  const { phone, note, creditLimit, balance } = person;
  if (phone === '' && note === '' && creditLimit === null) return null;
  const room = (creditLimit ?? 0) - balance;
  return (
    <Card flush>
      {phone !== '' && (
        <Row
          title={t('person.call')}
          detail={phone}
          look={{ shape: Phone }}
          onPress={() => openLink(callLink(phone))}
          testID="call"
        />
      )}
      {creditLimit !== null && (
        <Row
          title={t('person.limit')}
          detail={t(room < 0 ? 'person.overBy' : 'person.roomLeft', { amount: money(Math.abs(room)) })}
          look={{ shape: Gauge, tint: room < 0 ? 'warning' : 'neutral' }}
          figure={money(creditLimit)}
          testID="person-limit"
        />
      )}
      {note !== '' && (
        <Row
          title={t('common.note')}
          detail={note}
          look={{ shape: StickyNote, tint: 'neutral' }}
          testID="person-note"
        />
      )}
    </Card>
  );
}
