import type { Request, Response } from 'express';
import type { Service } from '../service';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** A request from anyone. */
export interface OpenCall {
  service: Service;
  req: Request;
  res: Response;
}

/** A record, finished JSON text, or nothing (204, unless the route has answered by itself). */
export type Answer = object | string | null | void;

export interface Route {
  method: Method;
  path: string;
  handle: (call: OpenCall) => Promise<Answer>;
  /** Photos and PDFs are compressed already, so they go straight to the socket. */
  sendsFile?: boolean;
}

/** A route that needs no sign-in, or checks it in the same statement as its read. */
export function openRoute(method: Method, path: string, handle: Route['handle']): Route {
  return { method, path, handle };
}

export async function created<T>({ res }: OpenCall, record: Promise<T>): Promise<T> {
  res.status(201);
  return record;
}
