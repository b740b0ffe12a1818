import type { Task } from '../../types/timer';

/** Half of a surrogate pair would make encodeURIComponent throw. */
const encode = (text: string): string =>
  encodeURIComponent(text.replace(/\p{Cs}/gu, '\uFFFD'));

/** The `tel:`, `sms:` or `mailto:` link that opens the task filled in. */
export const taskLink = (
  { type, recipient, subject, body }: Task,
  smsBodySeparator: '?' | '&',
): string => {
  const number = recipient.replace(/[^\d+]/g, '');
  const fields = Object.entries({ subject, body })
    .flatMap(([name, text]) => (text ? `${name}=${encode(text)}` : []))
    .join('&');
  switch (type) {
    case 'call':
      return `tel:${number}`;
    case 'sms':
      return `sms:${number}${fields && smsBodySeparator}${fields}`;
    case 'email':
      return `mailto:${encode(recipient).replace('%40', '@')}${fields && '?'}${fields}`;
  }
};
