const ANDROID_NAMES = {
  d: 'pathData',
  fill: 'fillColor',
  stroke: 'strokeColor',
  'stroke-linecap': 'strokeLineCap',
  'stroke-opacity': 'strokeAlpha',
  'stroke-width': 'strokeWidth',
};

const toAttribute = ([name, value]) => {
  if (!ANDROID_NAMES[name]) {
    throw new Error(`The icon's "${name}" attribute has no Android name.`);
  }
  return `\n            android:${ANDROID_NAMES[name]}="${value}"`;
};

const toPath = attributes => {
  const drawn = attributes.filter(([, value]) => value !== 'none');
  return `        <path${drawn.map(toAttribute).join('')} />`;
};

/** SVG paths, each a list of [name, value], as an Android vector drawable. */
export const toVectorDrawable = (paths, { origin, side }, dp) =>
  `<!-- Generated from src/assets/icon.svg by \`npm run icons\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${side}"
    android:viewportHeight="${side}">
    <group
        android:translateX="${-origin}"
        android:translateY="${-origin}">
${paths.map(toPath).join('\n')}
    </group>
</vector>
`;
