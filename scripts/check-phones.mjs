import { checkAssets } from './phones/assets.mjs';
import { checkAutolinking } from './phones/autolinking.mjs';
import { checkBundle } from './phones/bundle.mjs';

const CHECKS = {
  Assets: checkAssets,
  Autolinking: checkAutolinking,
  'Android bundle': () => checkBundle('android'),
  'iOS bundle': () => checkBundle('ios'),
};

for (const [name, check] of Object.entries(CHECKS)) {
  try {
    console.log(`ok    ${name}: ${await check()}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${error.message}`);
    process.exitCode = 1;
  }
}
