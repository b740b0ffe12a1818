import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { Button } from '../../components/Basics/Button';
import { CaptionedCard } from '../../components/Basics/Card';
import { Hint } from '../../components/Basics/Label';
import { Notice } from '../../components/Feedback/Notice';
import { SliderField } from '../../components/Form/NumberFields';
import { ToggleRow } from '../../components/Form/Toggle';
import { Page } from '../../components/Page/Page';
import { ToneField } from '../../components/Sound/ToneField';
import { TonePreviews } from '../../components/Sound/TonePreviews';
import { LIMITS } from '../../constants/limits';
import { DEFAULT_WARNING_TONE } from '../../core/timers/create';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { editor } from '../../redux/slices/editorSlice';
import type { SoundScheme } from '../../types/timer';

const USUAL_LEAD_SEC = 10;

export const SoundSchemeScreen = ({
  navigation,
}: ScreenProps<'SoundScheme'>) => {
  const dispatch = useStoreDispatch();
  const { sound, durationSec } = useStoreValue(state => state.editor.interval);
  const change = (changed: Partial<SoundScheme>) =>
    dispatch(editor.soundsEdited(changed));
  const leadSec = sound.warningTone ? sound.warningLeadSec : 0;

  return (
    <Page
      title="Sound scheme"
      footer={
        <Button label="Done" look="primary" onPress={navigation.goBack} />
      }
    >
      <CaptionedCard caption="Start and end" icon={Bell}>
        <ToneField
          label="Start sound"
          value={sound.startTone}
          onChange={startTone => change({ startTone })}
        />
        <ToneField
          label="End sound"
          value={sound.endTone}
          onChange={endTone => change({ endTone })}
        />
        <ToggleRow
          label="Vibration"
          value={sound.vibrate}
          onChange={vibrate => change({ vibrate })}
        />
      </CaptionedCard>
      <CaptionedCard caption="Before the end" icon={BellRing}>
        {/* A warning needs a tone and a lead, so choosing either supplies the other. */}
        <ToneField
          label="Warning sound"
          value={sound.warningTone}
          extra={{ value: null, label: 'Off' }}
          onChange={warningTone =>
            change({
              warningTone,
              warningLeadSec: warningTone ? leadSec || USUAL_LEAD_SEC : 0,
            })
          }
        />
        <SliderField
          label="Warning lead time"
          valueText={leadSec > 0 ? `${leadSec} s` : 'off'}
          value={leadSec}
          min={0}
          max={LIMITS.warningLeadSec}
          onChange={warningLeadSec =>
            change({
              warningLeadSec,
              warningTone: sound.warningTone ?? DEFAULT_WARNING_TONE,
            })
          }
        />
        {durationSec > 0 && leadSec >= durationSec && (
          <Notice text="The lead is as long as the interval, so this warning won't sound." />
        )}
        <SliderField
          label="Countdown beeps"
          valueText={
            sound.countdownBeeps > 0 ? `last ${sound.countdownBeeps} s` : 'off'
          }
          value={sound.countdownBeeps}
          min={0}
          max={LIMITS.countdownBeeps}
          onChange={countdownBeeps => change({ countdownBeeps })}
        />
        <Hint text="Beeps sound only while the app is open." />
      </CaptionedCard>
      <TonePreviews />
    </Page>
  );
};
