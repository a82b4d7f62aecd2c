const { createMetroConfig } = require('@sameway/client/createMetroConfig');

module.exports = createMetroConfig(__dirname);
