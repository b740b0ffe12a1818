import type { Contact, PermissionState } from '../src/services/Services';
import type { Runtime } from '../src/startRuntime';

const LOG_LENGTH = 100;

/** What the simulated phone has besides notifications. The stand-ins write it and the panel shows it. */
export class Surroundings {
  state = {
    runtime: null as Runtime | null,
    launches: 0,
    hasMailAccount: true,
    opensLinks: true,
    contactsAccess: 'askable' as PermissionState,
    /** Set while the contact picker is open. */
    onContactPicked: null as ((contact: Contact | null) => void) | null,
    /** The last thing that was handed to another app. */
    handover: null as { id: number; text: string } | null,
    log: [] as { id: number; text: string }[],
  };
  private readonly listeners = new Set<() => void>();
  private nextId = 0;

  readonly read = () => this.state;

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  update(change: Partial<Surroundings['state']> = {}): void {
    this.state = { ...this.state, ...change };
    this.listeners.forEach(listener => listener());
  }

  note(text: string): void {
    this.update({
      log: [{ id: this.nextId++, text }, ...this.state.log].slice(
        0,
        LOG_LENGTH,
      ),
    });
  }

  handOver(text: string): void {
    this.note(text);
    this.update({ handover: this.state.log[0] });
  }
}
