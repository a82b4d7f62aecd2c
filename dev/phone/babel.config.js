module.exports = require('@sameway/client/babel.config');
