// The preset adds React Compiler when its caller asks: see `experiments` in app.config.ts, and
// jest.config.js.
module.exports = (api) => {
  api.cache(true);
  return { presets: ["babel-preset-expo"] };
};
