import fc from 'fast-check';
import { callLink, smsLink, whatsAppLink } from './links';
import { readPhone } from './phone';
import { filled, withSlots } from './reminder';

test.each([
  ['0712 345 678', 'KES', 'US', '+254 712 345678'],
  ['77 123 45 67', 'XOF', 'SN', '+221 77 123 45 67'],
  ['07 07 12 34 56', 'XOF', 'FR', '+225 07 07 12 3456'],
  ['(300) 123-4567', 'COP', null, '+57 300 1234567'],
  ['00221771234567', 'USD', 'US', '+221 77 123 45 67'],
  ['+221771234567', 'KES', 'KE', '+221 77 123 45 67'],
  // Mali, Burkina Faso and Togo all have such numbers.
  ['70 12 34 56', 'XOF', 'FR', '70 12 34 56'],
  ['70 12 34 56', 'XOF', 'ML', '+223 70 12 34 56'],
  ['  ', 'KES', 'KE', ''],
])('%s, in a book in %s on a phone set to %s, is kept as %s', (typed, currency, region, kept) => {
  expect(readPhone(typed, { currency, region })).toBe(kept);
});

test.each([
  '0712',
  'Awa',
  'call 0712345678',
  '0712345678;ext=1',
  '+999 123 456 789',
  '0712345678?body=x',
  '+',
])('%s is no phone number', (typed) =>
  expect(() => readPhone(typed, { currency: 'KES', region: 'KE' })).toThrow('notAPhone (phone)'),
);

test('any text, and any number from a backup, stay in their places in a link', () => {
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('a&phone=1#b?c=%20+ \n'));
  fc.assert(
    fc.property(fc.string(), text, (junk, body) => {
      const phone = `+221 ${junk}`;
      const digits = phone.replace(/\D/g, '');
      const [sms, chat] = [new URL(smsLink(phone, body, 'android')), new URL(whatsAppLink(phone, body))];
      expect([sms.pathname, sms.hash, [...sms.searchParams]]).toEqual([`+${digits}`, '', [['body', body]]]);
      expect([chat.hash, Object.fromEntries(chat.searchParams)]).toEqual(['', { phone: digits, text: body }]);
      expect(callLink(phone)).toBe(`tel:+${digits}`);
    }),
    { seed: 21 },
  );
  expect(smsLink('70 12 34 56', 'a b', 'ios')).toBe('sms:70123456&body=a%20b');
});

test('a wording takes its slots in any case, and a name stays a name', () => {
  const words = { name: '[nom]', amount: '[montant]', day: '[date]', business: '[commerce]' };
  const wording = withSlots('[ Nom ], [montant] [svp] – [nom]', words);
  expect(filled(wording, words)).toBe('[nom], [montant] [svp] – [nom]');
  expect(filled(wording, { ...words, name: '{amount} $&', amount: '$5' })).toBe(
    '{amount} $&, $5 [svp] – {amount} $&',
  );
});
