const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

let compiledCss;

function compileCss(filePath) {
  compiledCss ??= execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli.js'), '--input', filePath], {
    encoding: 'utf8',
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  return compiledCss;
}

/** Compiles global.css as Metro does for phones, so that tests see real styles. */
module.exports = {
  getCacheKey: (_source, filePath) => createHash('sha1').update(compileCss(filePath)).digest('hex'),
  process(_source, filePath) {
    const styleData = JSON.stringify(cssToReactNativeRuntime(compileCss(filePath), { inlineRem: 16 }));
    return {
      code: `require('react-native-css-interop/dist/runtime/components');
        require('react-native-css-interop/dist/runtime/native/styles').injectData(${styleData});`,
    };
  },
};
