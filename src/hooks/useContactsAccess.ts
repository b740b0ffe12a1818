import { useEffect, useState } from 'react';
import type { PermissionState } from '../services/Services';
import { useRuntime } from './useRuntime';

/** The contacts permission, read again when the user comes back from the phone's settings. */
export const useContactsAccess = () => {
  const { contacts, lifecycle, links } = useRuntime();
  const [access, setAccess] = useState<PermissionState | null>(null);

  useEffect(() => {
    const read = () => contacts.access().then(setAccess);
    read();
    return lifecycle.onChange(read);
  }, [contacts, lifecycle]);

  const remedy = () =>
    access === 'blocked'
      ? links.openAppSettings()
      : contacts.requestAccess().then(setAccess);
  return { access, remedy };
};
