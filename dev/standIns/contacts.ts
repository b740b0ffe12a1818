import type { Contacts } from '../../src/services/Services';
import type { Surroundings } from '../Surroundings';

export const createContacts = (surroundings: Surroundings): Contacts => ({
  access: async () => surroundings.state.contactsAccess,
  async requestAccess() {
    if (surroundings.state.contactsAccess === 'askable') {
      surroundings.update({ contactsAccess: 'granted' });
    }
    return surroundings.state.contactsAccess;
  },
  pick: () =>
    new Promise(resolve =>
      surroundings.update({
        onContactPicked(contact) {
          surroundings.update({ onContactPicked: null });
          resolve(contact);
        },
      }),
    ),
});
