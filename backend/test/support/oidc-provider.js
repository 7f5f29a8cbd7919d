// A process of its own, because oauth2-mock-server is an ES module that Jest can't load.
// It sends its issuer URL, then answers each message of claims with a signed ID token.
const { OAuth2Server } = require('oauth2-mock-server');

async function serve() {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  server.issuer.url = `http://127.0.0.1:${server.address().port}`;

  process.on('message', async (claims) => {
    const scopesOrTransform = (_header, payload) => Object.assign(payload, claims);
    process.send(await server.issuer.buildToken({ scopesOrTransform }));
  });
  process.on('disconnect', () => process.exit());
  process.send(server.issuer.url);
}

serve();
