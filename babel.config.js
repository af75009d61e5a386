// Jest transforms and evaluates every imported module. Lazy imports skip those that a test never
// uses. Test support and device adapters register hooks on import, so they stay eager.
const TEST_OPTIONS = { lazyImports: (specifier) => !/\/(testing\/|pushGateway)/.test(specifier) };

module.exports = (api) => ({
  presets: [["babel-preset-expo", api.env("test") ? TEST_OPTIONS : {}]],
});
