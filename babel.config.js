module.exports = (api) => {
  api.cache(true);
  return {
    presets: [
      // zustand's middleware uses import.meta, which would leave the web build blank.
      ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
      'nativewind/babel',
    ],
    // Jest cannot run `import()`, by which some screens load.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
