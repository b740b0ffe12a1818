import { existsSync, readFileSync } from 'node:fs';
import { importConstants, inProject, readProjectFile } from '../project.mjs';
import { refuse } from './refuse.mjs';

const ANDROID_FOLDERS = {
  tones: 'android/app/src/main/res/raw',
  fonts: 'android/app/src/main/assets/fonts',
};

const isInAndroid = ({ kind, name }) => {
  const original = inProject(`src/assets/${kind}/${name}`);
  const copy = inProject(`${ANDROID_FOLDERS[kind]}/${name}`);
  return existsSync(copy) && readFileSync(copy).equals(readFileSync(original));
};

// The trailing comma marks the entry in the build phase, not its definition.
const isInXcode = ({ name }) =>
  readProjectFile('ios/Stagebell.xcodeproj/project.pbxproj').includes(
    `/* ${name} in Resources */,`,
  );

const isInAppFonts = ({ name }) =>
  readProjectFile('ios/Stagebell/Info.plist')
    .match(/<key>UIAppFonts<\/key>\s*<array>(.*?)<\/array>/s)?.[1]
    .includes(`<string>${name}</string>`);

const failing = (assets, passes) =>
  assets.filter(asset => !passes(asset)).map(asset => asset.name);

export const checkAssets = async () => {
  const { SOUND_IDS } = await importConstants('tones');
  const { TYPE } = await importConstants('metrics');
  const tones = SOUND_IDS.map(id => ({ kind: 'tones', name: `${id}.wav` }));
  const font = { kind: 'fonts', name: `${TYPE.digits.fontFamily}.ttf` };
  const assets = [...tones, font];

  refuse('Missing or stale on Android', failing(assets, isInAndroid));
  refuse('Not a resource in Xcode', failing(assets, isInXcode));
  refuse('Not in UIAppFonts', failing([font], isInAppFonts));
  return `${tones.length} sounds and ${font.name} in both projects`;
};
