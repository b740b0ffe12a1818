export const FILE_FORMAT = 'interval-timer';
export const FILE_VERSION = 1;
export const FILE_EXTENSION = '.itimer.json';
