import type { Contact } from '../src/services/Services';

export const SAMPLE_CONTACTS: Contact[] = [
  {
    name: 'Home',
    phones: [{ label: 'home', value: '(555) 010-0100' }],
    emails: [],
  },
  {
    name: 'Photo lab',
    phones: [
      { label: 'shop', value: '+44 (0)20 7946 0000' },
      { label: 'mobile', value: '\u202a+44 7700 900123\u202c' },
    ],
    emails: [{ label: 'work', value: 'lab@example.com' }],
  },
  {
    name: 'Running club',
    phones: [],
    emails: [{ label: 'other', value: 'club@example.org' }],
  },
];
