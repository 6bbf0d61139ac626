const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');

/** Does for Jest what NativeWind's Metro step does, so the app renders with its real native styles. */
module.exports = {
  // The result depends on every screen's classes, not on the style sheet alone.
  getCacheKey: () => randomUUID(),
  process(_, path) {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli'), '--input', path],
      {
        env: { ...process.env, NATIVEWIND_OS: 'ios' },
        encoding: 'utf8',
        stdio: 'pipe',
      },
    );
    return {
      code: `const { registerCSS, setupAllComponents } = require('react-native-css-interop/test');
        setupAllComponents();
        beforeEach(() => registerCSS(${JSON.stringify(css)}, { inlineRem: 16 }));`,
    };
  },
};
