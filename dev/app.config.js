const { version } = require('../package.json');

module.exports = { name: 'Gaugebook', slug: 'gaugebook-dev', version, platforms: ['web'] };
