import BookUser from 'lucide-react-native/icons/book-user';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { Button } from '../../components/Basics/Button';
import { CaptionedCard } from '../../components/Basics/Card';
import { Hint } from '../../components/Basics/Label';
import { Dialog } from '../../components/Feedback/Dialog';
import { Field } from '../../components/Form/Field';
import { Pills } from '../../components/Form/Pills';
import { TextField } from '../../components/Form/TextField';
import { Page } from '../../components/Page/Page';
import { TASK_ICONS } from '../../components/Task/taskIcons';
import { finishTask, taskSchema } from '../../core/tasks/schema';
import { fieldErrors, hasErrors } from '../../core/validation';
import { useContactChoice } from '../../hooks/useContactChoice';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStoreDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { editor } from '../../redux/slices/editorSlice';
import type { Task } from '../../types/timer';

const TYPES = { call: 'Call', sms: 'SMS', email: 'Email' };
const TRIGGERS = { start: 'At interval start', end: 'At interval end' };

export const TaskEditorScreen = ({ route }: ScreenProps<'TaskEditor'>) => {
  const dispatch = useStoreDispatch();
  const opened = route.params.task;
  const [draft, setDraft] = useState(opened);
  const change = (changed: Partial<Task>) =>
    setDraft(current => ({ ...current, ...changed }));
  const { question, leaveSaved } = useLeaveGuard(draft, opened);
  const contacts = useContactChoice(draft.type, recipient =>
    change({ recipient }),
  );

  const task = finishTask(draft);
  const errors = fieldErrors(taskSchema, task);
  const isEmail = draft.type === 'email';
  const save = () => {
    dispatch(editor.taskKept(task));
    leaveSaved();
  };

  return (
    <Page
      title={opened.recipient ? 'Edit task' : 'New task'}
      footer={
        <Button
          label="Save"
          look="primary"
          disabled={hasErrors(errors)}
          onPress={save}
        />
      }
    >
      <CaptionedCard caption="Task" icon={Send}>
        <Field label="Type">
          <Pills
            label="Type"
            options={TYPES}
            value={draft.type}
            onChange={type => change({ type })}
          />
        </Field>
        <Field label="Trigger">
          <Pills
            label="Trigger"
            options={TRIGGERS}
            value={draft.trigger}
            onChange={trigger => change({ trigger })}
          />
        </Field>
      </CaptionedCard>
      <CaptionedCard caption="Details" icon={TASK_ICONS[draft.type]}>
        <TextField
          label="Recipient"
          placeholder={isEmail ? 'Email address' : 'Phone number'}
          inputMode={isEmail ? 'email' : 'tel'}
          autoCapitalize="none"
          autoCorrect={false}
          value={draft.recipient}
          error={
            draft.recipient || opened.recipient ? errors.recipient : undefined
          }
          onChangeText={recipient => change({ recipient })}
        />
        <Button
          label="Choose from contacts"
          icon={BookUser}
          onPress={contacts.choose}
        />
        {isEmail && (
          <TextField
            label="Subject"
            value={draft.subject ?? ''}
            error={errors.subject}
            onChangeText={subject => change({ subject })}
          />
        )}
        {draft.type !== 'call' && (
          <TextField
            label="Message body"
            multiline
            value={draft.body ?? ''}
            error={errors.body}
            onChangeText={body => change({ body })}
          />
        )}
        <Hint text="Stagebell opens it filled in. Nothing is dialled or sent until you confirm." />
      </CaptionedCard>
      <Dialog content={question ?? contacts.dialog} />
    </Page>
  );
};
