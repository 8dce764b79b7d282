import { buffer } from 'node:stream/consumers';

export const FILE = /^GET \/documents\/.*\/file$/;

export const fileRequests = ({ link }) => link.requests.filter((request) => FILE.test(request));

/** A fault that passes the server's status and headers on, and leaves the body to `send`. */
export const withBody = (send) => async (res, forward) => {
  const reply = await forward();
  const body = await buffer(reply);
  send(res.writeHead(reply.statusCode, reply.headers), body);
};

const upTo = (body, fraction) => body.subarray(0, Math.floor(body.length * fraction));

export const stallAt = (fraction) => withBody((res, body) => res.write(upTo(body, fraction)));

export const cutAt = (fraction) => withBody((res, body) => res.write(upTo(body, fraction), () => res.destroy()));

export const corruptAt = (fraction) =>
  withBody((res, body) => {
    body[Math.floor(body.length * fraction)] ^= 0xff;
    res.end(body);
  });
