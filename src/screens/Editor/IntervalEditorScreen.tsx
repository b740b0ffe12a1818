import Bell from 'lucide-react-native/icons/bell';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { Button } from '../../components/Basics/Button';
import { CaptionedCard } from '../../components/Basics/Card';
import { Label } from '../../components/Basics/Label';
import { Dialog } from '../../components/Feedback/Dialog';
import { ErrorText } from '../../components/Feedback/ErrorText';
import { ColorField } from '../../components/Form/ColorField';
import { TextField } from '../../components/Form/TextField';
import { ToggleRow } from '../../components/Form/Toggle';
import { DurationFields } from '../../components/Interval/DurationFields';
import { Page } from '../../components/Page/Page';
import { DraftTasks } from '../../components/Task/DraftTasks';
import { tidyName } from '../../core/timers/create';
import { intervalSchema } from '../../core/timers/schema';
import { fieldErrors, hasErrors, pointerToErrors } from '../../core/validation';
import { soundsText } from '../../core/wording/timers';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { editor } from '../../redux/slices/editorSlice';
import type { Interval } from '../../types/timer';

export const IntervalEditorScreen = ({
  navigation,
}: ScreenProps<'IntervalEditor'>) => {
  const dispatch = useStoreDispatch();
  const { interval: draft, openedInterval: opened } = useStoreValue(
    state => state.editor,
  );
  const { question, leaveSaved } = useLeaveGuard(draft, opened);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const change = (changed: Partial<Interval>) =>
    dispatch(editor.intervalEdited(changed));

  const interval = { ...draft, name: tidyName(draft.name) };
  const errors = fieldErrors(intervalSchema, interval);
  const save = () => {
    setHasTriedSaving(true);
    if (!hasErrors(errors)) {
      dispatch(editor.intervalKept(interval));
      leaveSaved();
    }
  };

  return (
    <Page
      title={opened.durationSec ? 'Edit interval' : 'New interval'}
      footerError={hasTriedSaving ? pointerToErrors(errors) : undefined}
      footer={<Button label="Save" look="primary" onPress={save} />}
    >
      <CaptionedCard caption="Interval" icon={Hourglass}>
        <TextField
          label="Interval name"
          placeholder="Optional"
          value={draft.name}
          error={errors.name}
          onChangeText={name => change({ name })}
        />
        <DurationFields
          totalSec={draft.durationSec}
          onChange={durationSec => change({ durationSec })}
        />
        {hasTriedSaving && <ErrorText message={errors.durationSec} />}
        <ColorField value={draft.color} onChange={color => change({ color })} />
        <ToggleRow
          label="Wait for tap before next interval"
          value={draft.waitForTap}
          onChange={waitForTap => change({ waitForTap })}
        />
      </CaptionedCard>
      <CaptionedCard caption="Sound scheme" icon={Bell}>
        <Label>{soundsText(draft)}</Label>
        <Button
          label="Choose sounds"
          onPress={() => navigation.navigate('SoundScheme')}
        />
      </CaptionedCard>
      <DraftTasks />
      <Dialog content={question} />
    </Page>
  );
};
