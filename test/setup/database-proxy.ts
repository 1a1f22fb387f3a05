import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A loopback TCP proxy that injects network faults between a server and its test database. */
export class DatabaseProxy {
  private readonly server = createServer(socket => this.forwardConnection(socket));
  private readonly sockets = new Set<Socket>();
  private readonly targetUrl: URL;
  private port = 0;

  constructor(databaseUrl: string) {
    this.targetUrl = new URL(databaseUrl);
  }

  get databaseUrl(): string {
    const url = new URL(this.targetUrl);
    url.host = `127.0.0.1:${this.port}`;
    return url.toString();
  }

  /** Reuses the port after `stopListening`. */
  async startListening(): Promise<void> {
    await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
  }

  async stopListening(): Promise<void> {
    const closed = once(this.server.close(), 'close');
    this.cutConnections();
    await closed;
  }

  cutConnections(): void {
    this.sockets.forEach(socket => socket.destroy());
  }

  /** Leaves the current connections open and forwards nothing more on them. */
  freezeConnections(): void {
    this.sockets.forEach(socket => socket.unpipe().removeAllListeners('close'));
  }

  private forwardConnection(clientSocket: Socket): void {
    const databaseSocket = connect(Number(this.targetUrl.port || 5432), this.targetUrl.hostname);
    this.forwardData(clientSocket, databaseSocket);
    this.forwardData(databaseSocket, clientSocket);
  }

  private forwardData(source: Socket, destination: Socket): void {
    this.sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      destination.end();
    });
  }
}
