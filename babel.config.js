module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where the screens' import() has to become require().
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
