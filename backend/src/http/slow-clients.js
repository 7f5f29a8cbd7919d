export const STALL_MS = 60_000;
// Android can't resend a file on a connection that was closed under it. Proxies keep theirs 60 s.
const IDLE_MS = 65_000;
// Five minutes, for any body but a file's.
const MAX_CHECKS = 5;

function watchBody(request, response) {
  const { socket, headers } = request;
  if (!headers['content-length'] && !headers['transfer-encoding']) return;
  let bytesRead = socket.bytesRead;
  let checks = 0;

  const watch = setInterval(() => {
    const isUpload = /^multipart\//i.test(headers['content-type']) && !response.writableEnded;
    const isOverdue = ++checks >= MAX_CHECKS && !isUpload;
    if (request.complete || socket.destroyed) clearInterval(watch);
    else if (socket.bytesRead === bytesRead || isOverdue) socket.destroy();
    bytesRead = socket.bytesRead;
  }, STALL_MS).unref();
  request.once('close', () => clearInterval(watch));
}

/** Node gives every request 300 s, and a large video on a slow line takes longer. */
export function bearWithSlowClients(server) {
  server.requestTimeout = 0;
  server.keepAliveTimeout = IDLE_MS;
  server.headersTimeout = IDLE_MS + 1000;
  server.on('request', watchBody);
}
