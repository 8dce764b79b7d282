import compression from 'compression';
import express, { type Express, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Service } from '../service';
import { blame } from '../settings';
import { answerErrors } from './errors';
import { Refusal } from './refusal';
import type { Answer, Route } from './route';

const MAX_JSON = '3mb';

/** Logs the route's pattern, never its URL, headers or body. A read that went well is logged at debug level only. */
function logRequests(log: Logger): RequestHandler {
  return (req, res, next) => {
    const start = performance.now();
    res.on('finish', () => {
      const level = req.method === 'GET' && res.statusCode < 400 ? 'debug' : 'info';
      const ms = Math.round(performance.now() - start);
      log[level]({ method: req.method, route: req.route?.path, status: res.statusCode, ms }, 'request');
    });
    next();
  };
}

function send(res: Response, answer: Answer): void {
  if (res.headersSent || res.destroyed) return;
  if (!answer) return void res.status(204).end();
  const body = Buffer.from(typeof answer === 'string' ? answer : JSON.stringify(answer));
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.setHeader('Content-Length', body.length);
  res.setHeader('Cache-Control', 'no-store');
  res.end(body);
}

export function createApp(service: Service, routes: Route[]): Express {
  const app = express().disable('x-powered-by').disable('etag');
  try {
    app.set('trust proxy', service.settings.TRUSTED_PROXIES);
  } catch (error) {
    blame('TRUSTED_PROXIES')(error as Error);
  }
  // The server sends no pages, so Helmet's other headers would protect nothing.
  app.use(logRequests(service.log), helmet.xContentTypeOptions(), helmet.strictTransportSecurity());

  if (service.middleware) app.use(service.middleware);

  const [compress, readJson] = [compression(), express.json({ limit: MAX_JSON })];
  for (const { method, path, handle, sendsFile } of routes) {
    const answer: RequestHandler = async (req, res) => send(res, await handle({ service, req, res }));
    app[method](path, ...(sendsFile ? [] : [compress]), ...(method === 'get' ? [] : [readJson]), answer);
  }
  app.use((_req, _res, next) => next(new Refusal('not_found')));
  return app.use(answerErrors(service.log));
}
