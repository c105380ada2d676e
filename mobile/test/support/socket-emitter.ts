/**
 * An in-process stand-in for the server's sockets, with the same event names. Call it before the
 * app opens; it is undone by `restore`.
 */
export function emitInPlaceOfSockets() {
  const realSocket = global.WebSocket;
  const dialled = [];
  const emitter = {
    dialled,
    /** While false, every handshake fails. */
    accepting: true,
    openOn: (path) => dialled.filter((socket) => socket.open && socket.url.endsWith(path)),
    emit: (path, event) =>
      emitter.openOn(path).forEach((socket) => socket.onmessage?.({ data: JSON.stringify(event) })),
    drop: (path, code = 1006) => emitter.openOn(path).forEach((socket) => socket.close(code)),
    restore: () => void (global.WebSocket = realSocket),
  };

  global.WebSocket = class {
    open = false;
    sent = [];

    constructor(url, protocols) {
      Object.assign(this, { url, protocols });
      dialled.push(this);
      void Promise.resolve().then(() => {
        if (!emitter.accepting) return this.close(1006);
        this.open = true;
        this.onopen?.();
      });
    }

    send(frame) {
      this.sent.push(JSON.parse(frame));
    }

    close(code = 1000) {
      this.open = false;
      this.onclose?.({ code });
    }
  };
  return emitter;
}
