module.exports = require('@sameway/client/tailwind.config');
