import Info from 'lucide-react-native/icons/info';
import Play from 'lucide-react-native/icons/play';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Basics/Button';
import { CaptionedCard } from '../../components/Basics/Card';
import { Label } from '../../components/Basics/Label';
import { layout } from '../../components/Basics/layout';
import { IntervalList } from '../../components/Interval/IntervalList';
import { Page } from '../../components/Page/Page';
import { FilmFacts } from '../../components/Preset/FilmFacts';
import { timerFromPreset } from '../../core/presets/catalogue';
import { summaryText } from '../../core/wording/timers';
import { useAddToLibrary } from '../../hooks/useAddToLibrary';
import { useDefaultTone, useStoreDispatch } from '../../hooks/useStore';
import { showTab, type ScreenProps } from '../../navigation/routes';
import { startRun } from '../../redux/thunks/runs';

export const PresetDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'PresetDetail'>) => {
  const dispatch = useStoreDispatch();
  const { preset } = route.params;
  const defaultTone = useDefaultTone();
  const timer = useMemo(
    () => timerFromPreset(preset, defaultTone),
    [preset, defaultTone],
  );
  const { add, writeError } = useAddToLibrary(timer);

  const run = () => {
    if (dispatch(startRun(timer))) {
      navigation.dispatch(showTab('Running'));
    }
  };

  return (
    <Page
      title={preset.film ?? preset.name}
      subtitle={summaryText(timer)}
      footerError={writeError}
      footer={
        <View style={layout.wrap}>
          <Button label="Copy to my timers" style={layout.grow} onPress={add} />
          <Button
            label="Run"
            icon={Play}
            look="primary"
            style={layout.grow}
            onPress={run}
          />
        </View>
      }
    >
      <FilmFacts preset={preset} />
      <IntervalList timer={timer} />
      <CaptionedCard caption="Good to know" icon={Info}>
        <Label>{preset.note}</Label>
      </CaptionedCard>
    </Page>
  );
};
