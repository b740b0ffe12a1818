import { useState } from 'react';
import type { DialogContent } from '../components/Feedback/Dialog';
import { tidyRecipient } from '../core/tasks/recipients';
import { dotted } from '../core/wording/timers';
import type { Contact } from '../services/Services';
import type { TaskType } from '../types/timer';
import { useRuntime } from './useRuntime';

/** Takes a recipient from contacts, and asks which when the contact has several. */
export const useContactChoice = (
  type: TaskType,
  onChosen: (recipient: string) => void,
) => {
  const { contacts, links } = useRuntime();
  const [prompt, setPrompt] = useState<Omit<DialogContent, 'onClose'> | null>(
    null,
  );

  const takeFrom = ({ name, emails, phones }: Contact) => {
    const choices = (type === 'email' ? emails : phones).map(
      ({ label, value }) => ({
        label: dotted(label, tidyRecipient(type, value)),
        onPress: () => onChosen(tidyRecipient(type, value)),
      }),
    );
    if (choices.length === 1) {
      choices[0].onPress();
    } else if (choices.length > 1) {
      setPrompt({ title: name, choices });
    } else {
      const missing = type === 'email' ? 'email address' : 'phone number';
      setPrompt({ title: `${name} has no ${missing}`, closeLabel: 'OK' });
    }
  };

  const pick = async () => {
    if ((await contacts.requestAccess()) !== 'granted') {
      setPrompt({
        title: 'Contacts access is off',
        message: "Allow it in the phone's settings, or type the recipient.",
        choices: [{ label: 'Open Settings', onPress: links.openAppSettings }],
      });
      return;
    }
    const contact = await contacts.pick();
    if (contact) {
      takeFrom({ ...contact, name: contact.name || 'This contact' });
    }
  };

  return {
    choose: () =>
      pick().catch(() =>
        setPrompt({ title: "Couldn't open contacts", closeLabel: 'OK' }),
      ),
    dialog: prompt && { ...prompt, onClose: () => setPrompt(null) },
  };
};
