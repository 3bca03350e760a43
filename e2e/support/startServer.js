const {startPreviewServer} = require('../../dev/startPreviewServer');

module.exports = async function startServer() {
  globalThis.previewServer = await startPreviewServer(0);
  process.env.PREVIEW_URL = globalThis.previewServer.url;
};
