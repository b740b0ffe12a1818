import Bell from 'lucide-react-native/icons/bell';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import { CaptionedCard } from '../../components/Basics/Card';
import { Hint } from '../../components/Basics/Label';
import { Notice } from '../../components/Feedback/Notice';
import { ToggleRow } from '../../components/Form/Toggle';
import { Page } from '../../components/Page/Page';
import { ObstacleNotice } from '../../components/Schedule/ObstacleNotices';
import { PermissionRow } from '../../components/Settings/PermissionRow';
import { ToneField } from '../../components/Sound/ToneField';
import { useContactsAccess } from '../../hooks/useContactsAccess';
import { useNotificationAccess, useObstacles } from '../../hooks/useObstacles';
import { useStoreDispatch, useStoreValue } from '../../hooks/useStore';
import { WRITE_FAILED } from '../../hooks/useWrite';
import { removeObstacle } from '../../redux/thunks/permissions';
import { changePreferences } from '../../redux/thunks/preferences';
import type { Preferences } from '../../types/preferences';

export const PreferencesScreen = () => {
  const dispatch = useStoreDispatch();
  const { values, saveFailed } = useStoreValue(state => state.preferences);
  const notificationAccess = useNotificationAccess();
  const obstacles = useObstacles().filter(
    obstacle => obstacle !== 'permission',
  );
  const contacts = useContactsAccess();
  const change = (changed: Partial<Preferences>) =>
    dispatch(changePreferences(changed));

  return (
    <Page title="Settings">
      {saveFailed && (
        <Notice
          text={WRITE_FAILED}
          action={{ label: 'Try again', onPress: () => change({}) }}
        />
      )}
      <CaptionedCard caption="Sound" icon={Bell}>
        <ToneField
          label="Default sound"
          value={values.defaultTone}
          onChange={defaultTone => change({ defaultTone })}
        />
        <Hint text="The end sound of new intervals and of presets." />
      </CaptionedCard>
      <CaptionedCard caption="Display" icon={Sun}>
        <ToggleRow
          label="Keep screen awake"
          hint="While a run is open in full."
          value={values.keepAwake}
          onChange={keepAwake => change({ keepAwake })}
        />
      </CaptionedCard>
      <CaptionedCard caption="Permissions" icon={ShieldCheck}>
        <PermissionRow
          name="Notifications"
          access={notificationAccess}
          onRemedy={() => dispatch(removeObstacle('permission'))}
        />
        {obstacles.map(obstacle => (
          <ObstacleNotice key={obstacle} obstacle={obstacle} />
        ))}
        {contacts.access && (
          <PermissionRow
            name="Contacts"
            access={contacts.access}
            onRemedy={contacts.remedy}
          />
        )}
      </CaptionedCard>
    </Page>
  );
};
