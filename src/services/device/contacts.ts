import { Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  type PermissionStatus,
} from 'react-native-permissions';
import { selectContact } from 'react-native-select-contact';
import type { ContactAddress, Contacts, PermissionState } from '../Services';

const PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.CONTACTS
    : PERMISSIONS.ANDROID.READ_CONTACTS;

// Android reveals `blocked` only in answer to a request.
const ACCESS: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'askable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

// Despite its types, the library leaves out whatever a contact lacks.
const toAddress = (label?: string, value?: string): ContactAddress[] =>
  value ? [{ label: label ?? '', value }] : [];

export const contacts: Contacts = {
  access: async () => ACCESS[await check(PERMISSION)],

  requestAccess: async () => ACCESS[await request(PERMISSION)],

  pick: async () => {
    const contact = await selectContact();
    if (!contact) {
      return null;
    }
    const { name, phones, emails } = contact;
    return {
      name: name?.trim() ?? '',
      phones: phones.flatMap(phone => toAddress(phone.type, phone.number)),
      emails: emails.flatMap(email => toAddress(email.type, email.address)),
    };
  },
};
