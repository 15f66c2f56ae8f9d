const { expo: phoneConfig } = require('../app.json');
const { version } = require('../package.json');

module.exports = {
  name: phoneConfig.name,
  slug: phoneConfig.slug,
  scheme: phoneConfig.scheme,
  description: phoneConfig.description,
  userInterfaceStyle: phoneConfig.userInterfaceStyle,
  version,
  platforms: ['web'],
  plugins: phoneConfig.plugins.filter(([pluginName]) => pluginName === 'expo-router'),
  web: { bundler: 'metro', output: 'single', favicon: '../assets/icons/favicon.png' },
};
