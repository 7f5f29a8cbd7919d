/** Stands in for the chat server: it admits any token and echoes an ack for each message. */
export function installFakeSocket() {
  const server = {
    sockets: [],
    /** Every `message.send` that arrived, repeats included. */
    received: [],
    messages: [],
    isUp: true,
    /** Replace to lose an answer, or to give another. */
    answer: (socket, message) => socket.deliver('message.ack', message),
  };

  function store(threadId, data) {
    server.received.push(data);
    const earlier = server.messages.find(({ clientId }) => clientId === data.clientId);
    if (earlier) return earlier;
    const id = String(server.messages.length).padStart(6, '0');
    server.messages.push({ id, threadId, ...data });
    return server.messages.at(-1);
  }

  global.WebSocket = class FakeSocket {
    isOpen = true;

    constructor(url) {
      this.threadId = url.split('thread=')[1];
      this.createdAt = Date.now();
      server.sockets.push(this);
      setTimeout(() => (server.isUp ? this.onopen?.() : this.close(1006)));
    }

    send(frame) {
      const { event, data } = JSON.parse(frame);
      if (event === 'auth') setTimeout(() => this.deliver('ready', {}));
      else setTimeout(server.answer, 0, this, store(this.threadId, data));
    }

    deliver(event, data) {
      this.onmessage?.({ data: JSON.stringify({ event, data }) });
    }

    close(code = 1000) {
      this.isOpen = false;
      this.onclose?.({ code });
    }
  };

  return server;
}
