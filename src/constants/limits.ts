export const LIMITS = {
  activeRuns: 20,
  timerName: 60,
  intervalName: 40,
  repeats: 99,
  intervals: 200,
  tasks: 50,
  durationSec: 24 * 60 * 60 - 1,
  warningLeadSec: 60,
  countdownBeeps: 10,
  email: 254,
  subject: 200,
  body: 2000,
  fileBytes: 1024 * 1024,
  missedEntries: 200,
  dueTasks: 200,
  rememberedPresses: 100,
} as const;

/** How long a finished or stopped run stays on Running. */
export const ENDED_RUN_LINGER_MS = 10_000;
