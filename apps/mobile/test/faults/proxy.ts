import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const PACKET_DELAY_MS = 500;

/** A loopback TCP proxy that spreads connections over the instances and breaks them on request. */
export class FaultProxy {
  url: string;
  cutUploadCount = 0;
  delayedPacketCount = 0;
  private delayedText?: string;
  private pendingUploadCutCount = 0;
  private connectionCount = 0;
  private readonly connections = new Set();
  private readonly server = createServer((client) => this.forwardConnection(client));

  constructor(private readonly instancePorts: number[]) {}

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.server.address().port}`;
  }

  async stop() {
    this.dropConnections();
    await once(this.server.close(), 'close');
  }

  dropConnections() {
    this.connections.forEach((connection) => connection.destroy());
  }

  /** Makes one WebSocket half-open: the server still receives, and its acks and events are lost. */
  stallSocket(pickOne) {
    const sockets = [...this.connections].filter((connection) => connection.isWebSocket);
    if (sockets.length > 0) pickOne(sockets).isStalled = true;
  }

  /** Forwards only the first packet of the next upload chunk. */
  cutNextUpload() {
    this.pendingUploadCutCount++;
  }

  /** Delays the next request packet that contains `text`, so that a later request overtakes it. */
  delayPacket(text) {
    this.delayedText = text;
  }

  private forwardConnection(client) {
    const upstream = connect(this.instancePorts[this.connectionCount++ % this.instancePorts.length], '127.0.0.1');
    const connection = {
      isWebSocket: false,
      isStalled: false,
      destroy: () => {
        this.connections.delete(connection);
        client.destroy();
        upstream.destroy();
      },
    };
    this.connections.add(connection);
    for (const socket of [client, upstream])
      socket.setNoDelay().on('error', connection.destroy).on('close', connection.destroy);
    upstream.on('data', (data) => connection.isStalled || client.write(data));
    client.on('data', (data) => {
      const requestLine = data.toString('latin1', 0, 20);
      connection.isWebSocket ||= requestLine.startsWith('GET /ws');
      if (requestLine.startsWith('PUT /attachments') && this.pendingUploadCutCount > 0) {
        this.pendingUploadCutCount--;
        this.cutUploadCount++;
        client.pause();
        upstream.write(data.subarray(0, 2048), connection.destroy);
      } else if (this.delayedText && data.includes(this.delayedText)) {
        this.delayedText = undefined;
        this.delayedPacketCount++;
        client.pause();
        setTimeout(() => upstream.write(data, () => client.resume()), PACKET_DELAY_MS);
      } else {
        upstream.write(data);
      }
    });
  }
}
