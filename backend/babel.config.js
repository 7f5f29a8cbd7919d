module.exports = {
  presets: [['@babel/preset-env', { targets: { node: '20.19' }, modules: 'commonjs' }]],
  plugins: [
    ['@babel/plugin-proposal-decorators', { version: 'legacy' }],
    '@babel/plugin-transform-class-properties',
  ],
  env: {
    // A packed copy has no workspace links, so the build reaches the rules by their path.
    dist: {
      plugins: [['module-resolver', { alias: { '@storage/rules': '../rules/src/index.js' } }]],
    },
  },
};
