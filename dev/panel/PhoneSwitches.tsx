import type { BrowserPhone } from '../browserPhone';

const ANDROID_HINDRANCES = [
  ['exactAlarms', 'Deny exact alarms'],
  ['channel', 'Block the channels'],
  ['battery', 'Restrict the battery'],
] as const;

interface SwitchProps {
  label: string;
  isOn: boolean;
  set(isOn: boolean): void;
}

const Checkbox = ({ label, isOn, set }: SwitchProps) => (
  <label>
    <input
      type="checkbox"
      checked={isOn}
      onChange={({ target }) => set(target.checked)}
    />{' '}
    {label}
  </label>
);

/** The phone's settings that the app has to cope with. */
export const PhoneSwitches = ({ phone, surroundings }: BrowserPhone) => {
  const { platform, permission, hindrances } = phone.state;
  const { contactsAccess, hasMailAccount, opensLinks } = surroundings.state;
  return (
    <>
      <Checkbox
        label="Refuse notifications"
        isOn={permission === 'denied'}
        set={on =>
          phone.changeSettings({ permission: on ? 'denied' : 'granted' })
        }
      />
      {platform === 'android' &&
        ANDROID_HINDRANCES.map(([hindrance, label]) => (
          <Checkbox
            key={hindrance}
            label={label}
            isOn={hindrances.includes(hindrance)}
            set={on =>
              phone.changeSettings({
                hindrances: on
                  ? [...hindrances, hindrance]
                  : hindrances.filter(other => other !== hindrance),
              })
            }
          />
        ))}
      <Checkbox
        label="Refuse contacts"
        isOn={contactsAccess === 'blocked'}
        set={on => {
          surroundings.update({ contactsAccess: on ? 'blocked' : 'granted' });
          phone.changeSettings({});
        }}
      />
      <Checkbox
        label="Remove the mail account"
        isOn={!hasMailAccount}
        set={on => surroundings.update({ hasMailAccount: !on })}
      />
      <Checkbox
        label="Remove dialer and composers"
        isOn={!opensLinks}
        set={on => surroundings.update({ opensLinks: !on })}
      />
    </>
  );
};
