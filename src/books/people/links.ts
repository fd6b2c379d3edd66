// Addresses that the phone's own apps open. The number and the text cannot add anything else to them.

const digitsOf = (phone: string): string => phone.replace(/\D/g, '');

export function hasCountryCode(phone: string): boolean {
  return phone.startsWith('+');
}

function dialled(phone: string): string {
  return `${hasCountryCode(phone) ? '+' : ''}${digitsOf(phone)}`;
}

export function callLink(phone: string): string {
  return `tel:${dialled(phone)}`;
}

export function smsLink(phone: string, text: string, system: string): string {
  return `sms:${dialled(phone)}${system === 'ios' ? '&' : '?'}body=${encodeURIComponent(text)}`;
}

/** WhatsApp's own scheme: its web address would hand the text to a server on a phone that lacks the app. */
export function whatsAppLink(phone: string, text: string): string {
  return `whatsapp://send?phone=${digitsOf(phone)}&text=${encodeURIComponent(text)}`;
}
