import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useStoreDispatch } from '../../hooks/useStore';
import { sendControl } from '../../redux/thunks/runs';
import type { Run } from '../../types/run';
import { IntervalLeft, IntervalProgress, TotalLeft } from './LiveFigures';
import { RunCardFrame } from './RunCardFrame';

export const RunCard = memo(({ run }: { run: Run }) => {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  return (
    <RunCardFrame
      run={run}
      intervalLeft={<IntervalLeft run={run} place="card" />}
      totalLeft={<TotalLeft run={run} />}
      progress={<IntervalProgress run={run} />}
      onOpen={() => navigation.navigate('RunDetail', { runId: run.id })}
      onControl={control => dispatch(sendControl(run.id, control))}
    />
  );
});
