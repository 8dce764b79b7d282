import { dirname } from 'node:path';

/** The server's folder, which holds the migrations and fonts, whether the code runs from source or from dist/. */
export const serverRoot: string = dirname(require.resolve('@saoek/server/package.json'));
