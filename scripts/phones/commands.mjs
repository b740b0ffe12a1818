import { execFileSync } from 'node:child_process';
import { inProject, ROOT } from '../project.mjs';

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const run = (program, args) =>
  execFileSync(program, args, { cwd: ROOT, encoding: 'utf8', stdio: 'pipe' });

export const reactNative = args =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

export const hermesc = args =>
  run(inProject(`node_modules/hermes-compiler/hermesc/${HERMESC}`), args);
