const { version } = require('../package.json');

module.exports = {
  name: 'Winchline',
  slug: 'winchline-dev',
  scheme: 'winchline',
  version,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single' },
};
