import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';

const webBuild = join(__dirname, '../../dev/dist');

/**
 * The network between one device and the server. `fault` may answer a request with a function that stands in for the
 * trip: it gets the response, and `forward`, which makes the trip and resolves with the server's reply.
 * The web build is served even while the link is down, as an installed app would be there.
 */
export async function openLink(target) {
  const agent = new Agent({ keepAlive: true });
  const underWay = new Set();
  const link = {
    target,
    up: true,
    delayMs: 0,
    fault: () => undefined,
    requests: [],
    cut() {
      link.up = false;
      underWay.forEach((res) => res.destroy());
    },
    restore: () => void (link.up = true),
  };

  async function carry(req, res) {
    if (req.headers['sec-fetch-dest'] === 'document') return res.sendFile('index.html', { root: webBuild });
    if (!link.up) return res.destroy();
    link.requests.push(`${req.method} ${req.path}`);
    underWay.add(res.once('close', () => underWay.delete(res)));
    if (link.delayMs) await sleep(link.delayMs);
    const forward = () =>
      new Promise((resolve, reject) => {
        const onward = request(link.target + req.url, { method: req.method, headers: req.headers, agent }, resolve);
        res.once('close', () => res.writableFinished || onward.destroy());
        req.pipe(onward.on('error', reject));
      });
    try {
      await (link.fault(req) ?? deliver)(res, forward);
    } catch {
      res.destroy();
    }
  }

  const server = express().use(express.static(webBuild), carry).listen(0, '127.0.0.1');
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  function close() {
    server.close();
    server.closeAllConnections();
    agent.destroy();
  }
  return Object.assign(link, { close, url: `http://127.0.0.1:${server.address().port}` });
}

export async function deliver(res, forward) {
  const reply = await forward();
  pipeline(reply, res.writeHead(reply.statusCode, reply.headers), () => undefined);
}

export const loseRequest = (res) => res.destroy();

/** The server does the work. The reply breaks off after its first byte, so that no browser repeats the request unasked. */
export async function loseReply(res, forward) {
  (await forward()).resume();
  res.writeHead(200, { 'Content-Length': 100 }).write('{', () => res.destroy());
}

export const answerWith =
  (status, body, headers = {}) =>
  (res) =>
    res.status(status).set(headers).send(body);

/** A fault for the first `times` requests whose method and path match. */
export function onRequests(pattern, fault, times = 1) {
  return (req) => (pattern.test(`${req.method} ${req.path}`) && times-- > 0 ? fault : undefined);
}
