export const settle = () => new Promise(setImmediate);

/** A clock that moves only when told to. As on a phone, setting it doesn't move the timeouts. */
export class ManualClock {
  timeouts = [];
  zone = null;

  constructor(time) {
    this.time = time;
  }

  now = () => this.time;
  uses24Hours = () => true;
  zoneMovedTo = () => this.zone;

  after = (delayMs, callback) => {
    const timeout = { at: this.time + Math.max(0, delayMs), callback };
    this.timeouts = [...this.timeouts, timeout].sort((a, b) => a.at - b.at);
    return () => {
      this.timeouts = this.timeouts.filter(other => other !== timeout);
    };
  };

  async runUntil(end) {
    await settle();
    while (this.timeouts[0]?.at <= end) {
      const { at, callback } = this.timeouts.shift();
      this.time = Math.max(this.time, at);
      callback();
      await settle();
    }
    this.time = end;
  }

  setTo(time) {
    this.timeouts.forEach(timeout => (timeout.at += time - this.time));
    this.time = time;
  }
}
