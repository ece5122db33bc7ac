import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Request, Response } from 'express';
import type { ServerContext } from '../ServerContext';
import type { LoggedRequest } from '../types';
import { BandwidthLimiter } from './BandwidthLimiter';
import { createFailureReply } from './createFailureReply';
import { waitForDelay } from './FaultRegistry';
import { parseRequest } from './parseRequest';
import { ProblemError, type Reply } from './replies';

type CreateReply = (request: LoggedRequest) => Reply;

interface Exchange {
  response: Response;
  logEntry: LoggedRequest;
  /** Aborts when the connection closes. */
  signal: AbortSignal;
}

const CHUNK_BYTES = 16 * 1024;
const MID_BODY_PAUSE_MS = 20;

const compressBody = promisify(gzip);

function runHandler(createReply: CreateReply, request: LoggedRequest): Reply {
  try {
    return createReply(request);
  } catch (error) {
    if (error instanceof ProblemError) {
      return error.reply;
    }
    throw error;
  }
}

/** Logs each request, applies the injected faults and network settings, and writes the reply. */
export class RequestDispatcher {
  private readonly context: ServerContext;
  private readonly bandwidthLimiter = new BandwidthLimiter();
  private readonly pendingResponses = new Set<Response>();

  constructor(context: ServerContext) {
    this.context = context;
  }

  /** Faults do not apply to pages, so a short URL or the sign-in page still opens while the API fails. */
  async dispatchPage(request: Request, response: Response, createReply: CreateReply): Promise<void> {
    const exchange = this.openExchange(request, response);
    await this.writeReply(exchange, runHandler(createReply, exchange.logEntry));
  }

  async dispatchApiRequest(request: Request, response: Response, createReply: CreateReply): Promise<void> {
    const { faults, settings, origin } = this.context;
    const exchange = this.openExchange(request, response);
    const { logEntry, signal } = exchange;
    const failure = faults.takeFailure(logEntry);
    const responsePause = Promise.all([
      faults.waitForPauses(logEntry, false, signal),
      waitForDelay(settings.latencyMs, signal),
    ]);

    await faults.waitForPauses(logEntry, true, signal);
    if (response.destroyed) {
      return;
    }
    const commitRequest = (): Reply => runHandler(createReply, logEntry);
    const reply = failure
      ? createFailureReply(failure, logEntry, origin, failure.afterCommit ? commitRequest() : undefined)
      : commitRequest();
    await responsePause;

    if (signal.aborted || failure?.mode === 'noResponse') {
      return;
    }
    if (failure?.mode === 'connectionReset') {
      request.socket.resetAndDestroy();
    } else {
      await this.writeReply(exchange, reply, failure?.mode === 'connectionResetMidBody');
    }
  }

  destroyPendingResponses(): void {
    this.pendingResponses.forEach(response => response.destroy());
  }

  private openExchange(request: Request, response: Response): Exchange {
    const logEntry = parseRequest(request, this.context.basePath);
    const controller = new AbortController();
    this.context.requests.push(logEntry);
    this.pendingResponses.add(response);
    response.once('close', () => {
      logEntry.aborted = !response.writableEnded;
      this.pendingResponses.delete(response);
      controller.abort();
    });
    return { response, logEntry, signal: controller.signal };
  }

  private async writeReply(exchange: Exchange, reply: Reply, resetsMidBody = false): Promise<void> {
    const { response, logEntry, signal } = exchange;
    const isCompressed =
      this.context.settings.gzip && reply.body !== '' && response.req.acceptsEncodings('gzip') !== false;
    const body = isCompressed ? await compressBody(reply.body) : Buffer.from(reply.body);

    logEntry.status = reply.status;
    response.writeHead(reply.status, {
      ...reply.headers,
      ...(reply.status !== 204 && { 'Content-Length': body.length }),
      ...(isCompressed && { 'Content-Encoding': 'gzip' }),
    });
    await this.writeBody(exchange, resetsMidBody ? body.subarray(0, Math.floor(body.length / 2)) : body);

    if (resetsMidBody) {
      // A reset discards data that the client has not read yet, including the headers.
      await waitForDelay(MID_BODY_PAUSE_MS, signal);
      response.req.socket.resetAndDestroy();
    } else if (!signal.aborted) {
      response.end();
      logEntry.responseBytes = response.req.socket.bytesWritten;
    }
  }

  private async writeBody({ response, logEntry, signal }: Exchange, body: Buffer): Promise<void> {
    const bitsPerSecond = this.context.settings.bandwidthBitsPerSecond;
    const chunkBytes = bitsPerSecond === null ? body.length : CHUNK_BYTES;
    for (let offset = 0; offset < body.length; offset += chunkBytes) {
      const chunk = body.subarray(offset, offset + chunkBytes);
      if (bitsPerSecond !== null) {
        await this.bandwidthLimiter.waitForTransmission(chunk.length, bitsPerSecond, signal);
      }
      if (signal.aborted) {
        return;
      }
      response.write(chunk);
      logEntry.responseBytes = response.req.socket.bytesWritten;
    }
  }
}
