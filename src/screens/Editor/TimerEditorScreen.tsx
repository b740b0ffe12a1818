import Share2 from 'lucide-react-native/icons/share-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TimerIcon from 'lucide-react-native/icons/timer';
import { Button } from '../../components/Basics/Button';
import { CaptionedCard } from '../../components/Basics/Card';
import { Dialog } from '../../components/Feedback/Dialog';
import { ColorField } from '../../components/Form/ColorField';
import { CountField } from '../../components/Form/NumberFields';
import { TextField } from '../../components/Form/TextField';
import { ToggleRow } from '../../components/Form/Toggle';
import { DraftIntervals } from '../../components/Interval/DraftIntervals';
import { Page } from '../../components/Page/Page';
import { ScheduleSection } from '../../components/Schedule/ScheduleSection';
import { LIMITS } from '../../constants/limits';
import { summaryText } from '../../core/wording/timers';
import { useStoreDispatch } from '../../hooks/useStore';
import { useTimerForm } from '../../hooks/useTimerForm';
import { editor } from '../../redux/slices/editorSlice';
import type { Timer } from '../../types/timer';

export const TimerEditorScreen = () => {
  const dispatch = useStoreDispatch();
  const { draft, errors, question, footerError, save, share } = useTimerForm();
  const change = (changed: Partial<Timer>) =>
    dispatch(editor.timerEdited(changed));

  return (
    <Page
      title={draft.updatedAt ? 'Edit timer' : 'New timer'}
      subtitle={summaryText(draft)}
      action={{ label: 'Share', icon: Share2, iconOnly: true, onPress: share }}
      footerError={footerError}
      footer={<Button label="Save" look="primary" onPress={save} />}
    >
      <CaptionedCard caption="Timer" icon={TimerIcon}>
        <TextField
          label="Timer name"
          placeholder="Morning workout"
          value={draft.name}
          error={errors.name}
          onChangeText={name => change({ name })}
        />
        <ColorField value={draft.color} onChange={color => change({ color })} />
      </CaptionedCard>
      <DraftIntervals error={errors.intervals} />
      <CaptionedCard caption="Options" icon={SlidersHorizontal}>
        <CountField
          label="Repeat count"
          value={draft.repeatCount}
          min={1}
          max={LIMITS.repeats}
          error={errors.repeatCount}
          onChange={repeatCount => change({ repeatCount })}
        />
        <ToggleRow
          label="Quick button"
          hint="Start it from Running with one tap."
          value={draft.isQuick}
          onChange={isQuick => change({ isQuick })}
        />
      </CaptionedCard>
      <ScheduleSection timer={draft} errors={errors} />
      <Dialog content={question} />
    </Page>
  );
};
