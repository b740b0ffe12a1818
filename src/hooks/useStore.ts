import { useDispatch, useSelector } from 'react-redux';
import { isActive } from '../core/runs/position';
import type { AppStore, StoreState } from '../redux/store';

export const useStoreDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useStoreValue = useSelector.withTypes<StoreState>();

export const useActiveRunCount = () =>
  useStoreValue(state => state.facts.ledger.runs.filter(isActive).length);

export const useDefaultTone = () =>
  useStoreValue(state => state.preferences.values.defaultTone);
