import {once} from 'events';
import {createServer} from 'http';
import {json} from 'stream/consumers';

/**
 * Starts a crash report server on a free loopback port. It answers with `statusCode`, or never if that is null.
 * `waitForRequest()` resolves when the next request has been read.
 */
export async function startReportServer() {
  const server = createServer(async (request, response) => {
    reportServer.requests.push({
      method: request.method,
      contentType: request.headers['content-type'],
      body: await json(request),
    });
    server.emit('requestRead');
    if (reportServer.statusCode !== null) {
      response.writeHead(reportServer.statusCode).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const reportServer = {
    url: `http://127.0.0.1:${server.address().port}/reports`,
    statusCode: 204,
    requests: [],
    waitForRequest: () => once(server, 'requestRead'),
    stop: () =>
      new Promise(resolve => {
        server.close(resolve);
        server.closeAllConnections();
      }),
  };
  return reportServer;
}
