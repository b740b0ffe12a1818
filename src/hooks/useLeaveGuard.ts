import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { DialogContent } from '../components/Feedback/Dialog';

/** Asks before a form is left with a draft that differs from what was opened. */
export const useLeaveGuard = <T>(draft: T, opened: T) => {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isSaved = useRef(false);

  usePreventRemove(
    draft !== opened && JSON.stringify(draft) !== JSON.stringify(opened),
    ({ data }) =>
      isSaved.current
        ? navigation.dispatch(data.action)
        : setHeldAction(data.action),
  );

  const question: DialogContent | null = heldAction && {
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    choices: [
      {
        label: 'Discard',
        look: 'danger',
        onPress: () => navigation.dispatch(heldAction),
      },
    ],
    closeLabel: 'Keep editing',
    onClose: () => setHeldAction(null),
  };

  const leaveSaved = () => {
    if (!isSaved.current) {
      isSaved.current = true;
      navigation.goBack();
    }
  };
  return { question, leaveSaved };
};
