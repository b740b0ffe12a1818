import { useNavigation } from '@react-navigation/native';
import { showTab } from '../navigation/routes';
import { toastRaised } from '../redux/slices/shellSlice';
import { saveTimer } from '../redux/thunks/timers';
import type { Timer } from '../types/timer';
import { useStoreDispatch } from './useStore';
import { useWrite } from './useWrite';

/** Saves a copied or imported timer, then shows it in the Library. */
export const useAddToLibrary = (timer: Timer) => {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const { write, writeError } = useWrite();

  const add = async () => {
    if (await write(saveTimer(timer))) {
      dispatch(toastRaised('Added to your timers'));
      navigation.dispatch(showTab('Timers'));
    }
  };
  return { add, writeError };
};
