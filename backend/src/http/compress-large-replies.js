import compression from 'compression';

// A smaller reply fits a connection's first round trip, so compressing it would only cost time.
const FROM_LENGTH = 14_000;

/** As middleware, `compression` would slow every small reply too. */
export function compressLargeReplies({ response }) {
  const { send } = response;
  const compress = compression();
  response.send = function (body) {
    if (body?.length >= FROM_LENGTH) compress(this.req, this, () => {});
    return send.call(this, body);
  };
}
