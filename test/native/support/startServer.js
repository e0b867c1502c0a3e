const { require: requireWithTsx } = require('tsx/cjs/api');

module.exports = async function startServer() {
  // The server uses `import.meta`, which Jest's CommonJS transform does not support.
  const { startTestServer } = requireWithTsx('../../support/testServer', __filename);
  globalThis.testServer = await startTestServer();
  process.env.TEST_API_URL = globalThis.testServer.url;
};
