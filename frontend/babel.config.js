module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run `import()`, which screens use to load their heavy parts.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
