import cors from 'cors';
import express, { raw, type Express, type Router } from 'express';
import { createApiRouter } from './api/createApiRouter';
import { SIGN_IN_PATH } from './constants';
import { createHtmlReply } from './http/replies';
import type { RequestDispatcher } from './http/RequestDispatcher';
import type { ServerContext } from './ServerContext';
import { handleVisit } from './visitors/handleVisit';

export function createApp(
  context: ServerContext,
  dispatcher: RequestDispatcher,
  controlRouter: Router,
): Express {
  const app = express();
  app.disable('x-powered-by');

  app.use((request, response, next) => {
    // Browsers silently repeat a request that is reset on a reused connection, which would hide that failure.
    response.set('Connection', 'close');
    // Shlink decodes the path before routing, so an encoded slash separates segments.
    request.url = request.url.replace(/^[^?]*/, path => path.replace(/%2F/gi, '/'));
    next();
  });
  app.use(cors({ maxAge: 3600 }));
  app.use('/control', controlRouter);
  app.use(raw({ type: () => true, limit: '10mb' }));

  app.all(SIGN_IN_PATH, (request, response) =>
    dispatcher.dispatchPage(request, response, () => createHtmlReply(200, 'Sign in')),
  );

  const shlinkRouter = createApiRouter(context, dispatcher);
  shlinkRouter.get('/{*shortCode}', (request, response) =>
    dispatcher.dispatchPage(request, response, () => handleVisit(request, context)),
  );
  app.use(context.basePath || '/', shlinkRouter);

  app.use((request, response) => dispatcher.dispatchPage(request, response, () => createHtmlReply(404)));
  return app;
}
