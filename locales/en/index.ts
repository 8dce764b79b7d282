import { notices } from './notices';
import { papers } from './papers';
import { problems } from './problems';

export const en = { notices, papers, problems };
