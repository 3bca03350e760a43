const Metro = require('metro');

const {renderPage} = require('./renderPage');

const HOST = '127.0.0.1';

function servePage(request, response, next) {
  const url = new URL(request.url, `http://${HOST}`);
  if (url.pathname !== '/') {
    next();
    return;
  }
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.end(renderPage({isProduction: url.searchParams.has('production')}));
}

/** Serves the preview on `port` (0 picks a free one) and resolves once its bundle is built. */
async function startPreviewServer(port) {
  const config = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
  });
  const {httpServer} = await Metro.runServer(
    Metro.mergeConfig(config, {server: {port}}),
    {host: HOST, unstable_extraMiddleware: [servePage]},
  );
  const url = `http://${HOST}:${httpServer.address().port}/`;
  const bundle = await fetch(
    `${url}dev/index.bundle?platform=web&dev=true&minify=false`,
  );
  await bundle.arrayBuffer();

  function stopServer() {
    httpServer.closeAllConnections();
    return new Promise(resolve => httpServer.close(resolve));
  }
  return {url, stopServer};
}

module.exports = {startPreviewServer};
