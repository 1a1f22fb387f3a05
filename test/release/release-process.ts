import { type ChildProcessWithoutNullStreams, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { devNull } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../..');
const STARTUP_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 50;
const MAX_OUTPUT_CHUNK_COUNT = 10_000;

/** Writes `server/dist`, so it must not run while another release server is starting. */
export async function buildReleaseServer(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build:server'], { cwd: PROJECT_DIRECTORY });
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function readStartScript(): string {
  const manifest = JSON.parse(readFileSync(join(PROJECT_DIRECTORY, 'package.json'), 'utf8'));
  return manifest.scripts['start:server'];
}

/** Runs the `start:server` script without npm, so `childProcess.pid` is the server's own. */
export class ReleaseProcess {
  readonly baseUrl: string;
  readonly childProcess: ChildProcessWithoutNullStreams;
  /** Resolves to null when a signal killed the process. */
  readonly exitCode: Promise<number | null>;
  private readonly outputChunks: Buffer[] = [];
  private hasExited = false;

  /** The process inherits only `PATH`, and ignores the project's `.env` file. */
  constructor(environment: Record<string, string>) {
    this.baseUrl = `http://127.0.0.1:${environment.PORT}`;
    this.childProcess = spawn(readStartScript(), {
      shell: true,
      cwd: PROJECT_DIRECTORY,
      env: { PATH: process.env.PATH, DOTENV_PATH: devNull, ...environment },
    });
    this.childProcess.stdout.on('data', (chunk: Buffer) => this.recordOutput(chunk));
    this.childProcess.stderr.on('data', (chunk: Buffer) => this.recordOutput(chunk));
    this.exitCode = once(this.childProcess, 'close').then(() => {
      this.hasExited = true;
      return this.childProcess.exitCode;
    });
  }

  /** The most recent part of stdout and stderr. */
  get output(): string {
    return Buffer.concat(this.outputChunks).toString();
  }

  async isHealthy(): Promise<boolean> {
    const response = await fetch(`${this.baseUrl}/health`, { method: 'HEAD' }).catch(() => null);
    return response?.ok ?? false;
  }

  async waitUntilHealthy(): Promise<void> {
    const timeout = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
    while (!(await this.isHealthy())) {
      if (this.hasExited || timeout.aborted) {
        throw new Error(`The release server did not start:\n${this.output}`);
      }
      await delay(HEALTH_POLL_INTERVAL_MS);
    }
  }

  /** Returns the exit code. */
  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.childProcess.kill(signal);
    return this.exitCode;
  }

  private recordOutput(chunk: Buffer): void {
    this.outputChunks.push(chunk);
    if (this.outputChunks.length > MAX_OUTPUT_CHUNK_COUNT) {
      this.outputChunks.shift();
    }
  }
}
