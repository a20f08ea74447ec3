const { getConfig } = require('expo/config');

const { name, version, scheme, userInterfaceStyle } = getConfig('..', { skipPlugins: true }).exp;

module.exports = {
  name,
  version,
  scheme,
  userInterfaceStyle,
  slug: 'benchtag-demo',
  experiments: { reactCompiler: true },
};
