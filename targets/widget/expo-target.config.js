require('tsx/cjs');
const { APP_GROUP } = require('../../src/config/nativeIdentifiers.ts');
const { PALETTES } = require('../../src/config/theme.ts');

const getColor = (token) => ({ light: PALETTES.light[token], dark: PALETTES.dark[token] });

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'NewsWidget',
  displayName: 'Yazıyor',
  bundleIdentifier: '.widget',
  // containerBackground and links in the small family need iOS 17.
  deploymentTarget: '17.0',
  entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
  colors: {
    $accent: getColor('accent'),
    $widgetBackground: getColor('card'),
    card: getColor('card'),
    muted: getColor('muted'),
    primaryText: getColor('foreground'),
    secondaryText: getColor('muted-foreground'),
    danger: getColor('danger'),
  },
  images: { widgetIcon: '../../assets/widget-icon.png' },
};
