import type { Contact } from '../../src/services/Services';
import type { SimulatedPhone } from '../../test/phone/SimulatedPhone';
import { SAMPLE_CONTACTS } from '../sampleContacts';

export const LockScreen = ({ phone }: { phone: SimulatedPhone }) => (
  <section aria-label="Lock screen" className="system-screen">
    <h1>
      {phone.screen === 'locked' ? 'The phone is locked' : 'The app is closed'}
    </h1>
    {phone.state.shown.map(delivery => (
      <button key={delivery.id} onClick={() => phone.press(delivery)}>
        <b>{delivery.alert.title}</b> {delivery.alert.body}
      </button>
    ))}
    <p>
      <button onClick={() => phone.open()}>Back to Stagebell</button>
    </p>
  </section>
);

export const ContactPicker = ({
  onPicked,
}: {
  onPicked(contact: Contact | null): void;
}) => (
  <section role="dialog" aria-label="Sample contacts" className="system-screen">
    <h1>Sample contacts</h1>
    {SAMPLE_CONTACTS.map(contact => (
      <button key={contact.name} onClick={() => onPicked(contact)}>
        {contact.name}
      </button>
    ))}
    <p>
      <button onClick={() => onPicked(null)}>Cancel</button>
    </p>
  </section>
);
