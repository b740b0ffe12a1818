import type { Links } from '../../src/services/Services';
import type { Surroundings } from '../Surroundings';

/** Shows the link, since following it would take the page away. */
export const createLinks = (surroundings: Surroundings): Links => ({
  smsBodySeparator: '?',
  async open(url) {
    if (!surroundings.state.opensLinks) {
      throw new Error('No app handles this link');
    }
    surroundings.handOver(`Opened ${url}`);
  },
  openAppSettings: async () => surroundings.handOver('Phone settings: app'),
});
