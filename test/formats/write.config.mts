import base from '../../vitest.config.mts';

export default { ...base, test: { ...base.test, include: ['test/formats/write.ts'] } };
