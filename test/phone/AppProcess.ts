import type { Clock, Lifecycle } from '../../src/services/Services';

type AsyncCall = (...args: unknown[]) => Promise<unknown>;

/** One life of the app. Once killed, its timeouts never fire and its calls never return. */
export class AppProcess {
  private isAlive = true;
  private readonly lifecycleListeners = new Set<() => void>();

  kill(): void {
    this.isAlive = false;
  }

  announceLifecycle(): void {
    [...this.lifecycleListeners].forEach(listener => listener());
  }

  lifecycle(isForeground: () => boolean): Lifecycle {
    return {
      isForeground,
      onChange: listener => {
        this.lifecycleListeners.add(listener);
        return () => this.lifecycleListeners.delete(listener);
      },
    };
  }

  clockOn(clock: Clock): Clock {
    return {
      ...clock,
      after: (delayMs, callback) =>
        clock.after(delayMs, () => this.isAlive && callback()),
    };
  }

  whileAlive<T extends object>(calls: T): T {
    const never = new Promise(() => {});
    const guard =
      (call: AsyncCall): AsyncCall =>
      (...args) =>
        this.isAlive
          ? call(...args).finally(() => this.isAlive || never)
          : never;
    return Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [name, guard(call)]),
    ) as T;
  }
}
