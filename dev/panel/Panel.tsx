import dayjs from 'dayjs';
import { freshState } from '../../test/phone/NotificationCentre';
import type { Platform } from '../../test/phone/triggers';
import type { BrowserPhone } from '../browserPhone';
import { PhoneSwitches } from './PhoneSwitches';

const when = (at: number | null) =>
  at === null ? 'never' : dayjs(at).format('ddd D MMM HH:mm:ss');

export const Panel = ({ phone, surroundings }: BrowserPhone) => {
  const { platform, permission, pending, shown } = phone.state;
  const swapPhone = (next: Platform) => {
    phone.close();
    Object.assign(phone.state, freshState(next), { permission });
    phone.open();
  };

  return (
    <aside aria-label="Simulated phone" className="panel">
      <h2>Simulated phone</h2>
      <select
        aria-label="System"
        value={platform}
        onChange={({ target }) => swapPhone(target.value as Platform)}
      >
        <option value="ios">iOS</option>
        <option value="android">Android</option>
      </select>
      <div>
        {phone.screen === 'app' ? (
          <button onClick={() => phone.lock()}>Lock phone</button>
        ) : (
          <button onClick={() => phone.open()}>Reopen app</button>
        )}
        <button onClick={() => phone.close()}>Close app</button>
      </div>
      <PhoneSwitches phone={phone} surroundings={surroundings} />

      <h2>Pending ({pending.length})</h2>
      <ul aria-label="Pending">
        {[...pending]
          .sort((a, b) => (a.firesAt ?? 0) - (b.firesAt ?? 0))
          .map(({ id, firesAt, alert }) => (
            <li key={id}>
              <b>{when(firesAt)}</b> {alert.repeat} ({alert.tone})<br />
              {alert.title}: {alert.body}
            </li>
          ))}
      </ul>

      <h2>Delivered ({shown.length})</h2>
      <ul aria-label="Delivered">
        {shown.map(delivery => (
          <li key={delivery.id}>
            <button onClick={() => phone.press(delivery)}>Press</button>
            <b>{when(delivery.at)}</b> ({delivery.alert.tone})<br />
            {delivery.alert.title}: {delivery.alert.body}
          </li>
        ))}
      </ul>

      <h2>Device log</h2>
      <ul aria-label="Device log">
        {surroundings.state.log.map(({ id, text }) => (
          <li key={id}>{text}</li>
        ))}
      </ul>
    </aside>
  );
};
