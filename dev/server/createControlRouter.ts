import { json, Router } from 'express';
import { z } from 'zod/v3';
import { CONTROL_FAILURES, FAILURE_MODES, type ControlFailure } from './constants';
import type { FakeShlinkServer } from './startFakeShlinkServer';

interface ControlState {
  failure: ControlFailure;
  delayMs: number;
}

const INITIAL_STATE: ControlState = { failure: 'none', delayMs: 0 };

const stateSchema = z.object({ failure: z.enum(CONTROL_FAILURES), delayMs: z.number().int().min(0) });
const resetSchema = z.object({ data: z.enum(['sample', 'stress', 'empty']) });

function applyState(server: FakeShlinkServer, { failure, delayMs }: ControlState): void {
  server.clearFailures();
  server.delayRequests({ delayMs });
  if (failure !== 'none') {
    const mode = FAILURE_MODES.find(candidate => candidate === failure);
    server.failRequests(mode ? { mode } : { status: Number(failure) });
  }
}

/** The HTTP API behind the preview's control panel. */
export function createControlRouter(server: FakeShlinkServer): Router {
  let state = INITIAL_STATE;
  const router = Router();
  router.use(json());

  router.get('/state', (_request, response) => {
    response.json(state);
  });

  router.put('/state', (request, response) => {
    const result = stateSchema.partial().safeParse(request.body);
    if (!result.success) {
      response.status(400).json(result.error.flatten());
      return;
    }
    state = { ...state, ...result.data };
    applyState(server, state);
    response.json(state);
  });

  router.post('/reset', (request, response) => {
    const result = resetSchema.safeParse(request.body);
    if (!result.success) {
      response.status(400).json(result.error.flatten());
      return;
    }
    state = INITIAL_STATE;
    server.reset();
    if (result.data.data === 'sample') {
      server.loadSampleData();
    } else if (result.data.data === 'stress') {
      server.loadStressData();
    }
    response.json(state);
  });

  return router;
}
