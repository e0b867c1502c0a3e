module.exports = async function stopServer() {
  await globalThis.testServer.stop();
};
