import { notices } from './notices';
import { papers } from './papers';
import { problems } from './problems';

export const th = { notices, papers, problems };
