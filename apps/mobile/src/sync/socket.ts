import type { FrameAck, ServerEvent, ServerFrame } from '../api/api.gen';
import { createNetworkError, type ApiError } from '../api/errors';

const READY_TIMEOUT_MS = 8_000;
const ACK_TIMEOUT_MS = 15_000;
const PING_INTERVAL_MS = 25_000;
const PONG_TIMEOUT_MS = 10_000;

interface SocketListener {
  onEvent: (event: ServerEvent) => void;
  /** Called when a socket that was ready fails. */
  onDrop: () => void;
}

interface PendingRequest {
  resolve: (ack: FrameAck) => void;
  reject: (error: ApiError) => void;
  timer: ReturnType<typeof setTimeout>;
}

/** One WebSocket connection. It never reopens: Connection creates another. */
export class Socket {
  /** Resolves to true on the server's ready frame, and to false when the socket closes before it. */
  readonly opened: Promise<boolean>;
  isReady = false;

  private readonly webSocket: WebSocket;
  private readonly pendingRequests = new Map<string, PendingRequest>();
  private resolveOpened: (isReady: boolean) => void = () => undefined;
  private silenceTimer = setTimeout(() => this.drop(), READY_TIMEOUT_MS);

  constructor(
    url: string,
    private readonly listener: SocketListener,
  ) {
    this.opened = new Promise((resolve) => (this.resolveOpened = resolve));
    this.webSocket = new WebSocket(url);
    this.webSocket.onmessage = ({ data }) => this.handleFrame(JSON.parse(data as string) as ServerFrame);
    this.webSocket.onclose = () => this.drop();
    this.webSocket.onerror = () => this.drop();
  }

  /** Sends a frame and resolves to its ack. A missing ack drops the socket, because it may be half-open. */
  sendRequest(type: string, data: { clientId: string }): Promise<FrameAck> {
    return new Promise((resolve, reject) => {
      this.webSocket.send(JSON.stringify({ type, data }));
      this.pendingRequests.set(data.clientId, {
        resolve,
        reject,
        timer: setTimeout(() => this.drop(), ACK_TIMEOUT_MS),
      });
    });
  }

  close(): void {
    this.isReady = false;
    this.resolveOpened(false);
    clearTimeout(this.silenceTimer);
    this.webSocket.onmessage = this.webSocket.onclose = this.webSocket.onerror = () => undefined;
    this.webSocket.close();
    for (const clientId of [...this.pendingRequests.keys()]) {
      this.takeRequest(clientId)?.reject(createNetworkError('the socket closed before the ack'));
    }
  }

  private drop(): void {
    const wasReady = this.isReady;
    this.close();
    if (wasReady) this.listener.onDrop();
  }

  private handleFrame(frame: ServerFrame): void {
    this.restartSilenceTimer();
    if ('sequence' in frame) {
      this.listener.onEvent(frame);
    } else if (frame.type === 'ack') {
      this.takeRequest(frame.data.clientId)?.resolve(frame.data);
    } else if (frame.type === 'error') {
      this.takeRequest(frame.data.clientId ?? '')?.reject(frame.data);
    } else if (frame.type === 'ready') {
      this.isReady = true;
      this.resolveOpened(true);
    }
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(() => {
      this.silenceTimer = setTimeout(() => this.drop(), PONG_TIMEOUT_MS);
      this.webSocket.send(JSON.stringify({ type: 'ping' }));
    }, PING_INTERVAL_MS);
  }

  private takeRequest(clientId: string): PendingRequest | undefined {
    const request = this.pendingRequests.get(clientId);
    this.pendingRequests.delete(clientId);
    clearTimeout(request?.timer);
    return request;
  }
}
