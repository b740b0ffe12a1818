import { readdirSync } from 'node:fs';
import { inProject, readProjectFile } from '../project.mjs';
import { reactNative } from './commands.mjs';
import { refuse } from './refuse.mjs';

const hasNativeCode = name =>
  readdirSync(inProject(`node_modules/${name}`)).some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );

export const checkAutolinking = () => {
  const { dependencies } = JSON.parse(readProjectFile('package.json'));
  const libraries = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  const linked = JSON.parse(reactNative(['config'])).dependencies;

  for (const platform of ['android', 'ios']) {
    refuse(
      `Not linked on ${platform}`,
      libraries.filter(name => !linked[name]?.platforms[platform]),
    );
  }
  return `${libraries.length} native libraries on both platforms`;
};
