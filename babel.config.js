module.exports = (api) => ({
  // React Compiler would pass over a component that it cannot follow, which nothing would then keep quick.
  presets: [['babel-preset-expo', { 'react-compiler': { panicThreshold: 'all_errors' } }]],
  // Jest runs CommonJS, where the screens' import() has to become require().
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
