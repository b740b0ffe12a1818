import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, sep } from 'node:path';
import { inProject, ROOT } from '../project.mjs';
import { hermesc, reactNative } from './commands.mjs';
import { refuse } from './refuse.mjs';

const UNSHIPPED_FOLDERS = ['dev', 'test', 'bench'];

const megabytes = path => `${(statSync(path).size / 1e6).toFixed(2)} MB`;

const buildAndInspect = (platform, folder) => {
  const script = join(folder, 'main.js');
  const sourceMap = join(folder, 'main.map');
  const bytecode = join(folder, 'main.hbc');

  // As in a real release, which leaves minifying to Hermes.
  reactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  ]);
  hermesc(['-emit-binary', '-O', '-w', '-out', bytecode, script]);

  const modules = JSON.parse(readFileSync(sourceMap, 'utf8')).sources.map(
    source => relative(ROOT, inProject(source)),
  );
  refuse(
    'Development code is in the release',
    modules.filter(path => UNSHIPPED_FOLDERS.includes(path.split(sep)[0])),
  );
  return `${modules.length} modules, ${megabytes(bytecode)} of bytecode`;
};

export const checkBundle = platform => {
  const folder = mkdtempSync(join(tmpdir(), `stagebell-${platform}-`));
  try {
    return buildAndInspect(platform, folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
};
