const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright launch options for the browser in CHROMIUM_PATH, or else on PATH. */
exports.chromiumOptions = () => {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(
      existsSync,
    );
  if (!executablePath) {
    throw new Error('No Chromium on PATH. Install it or set CHROMIUM_PATH.');
  }
  return { executablePath };
};
