import { admin } from './admin';
import { appointments } from './appointments';
import { auth } from './auth';
import { builder } from './builder';
import { common } from './common';
import { documents } from './documents';
import { inbox } from './inbox';
import { inspections } from './inspections';
import { issues } from './issues';
import { notices } from './notices';
import { outbox } from './outbox';
import { papers } from './papers';
import { photos } from './photos';
import { problems } from './problems';
import { profile } from './profile';
import { projects } from './projects';
import { results } from './results';
import { stages } from './stages';
import { surveys } from './surveys';
import { updates } from './updates';
import { waiting } from './waiting';

export const en = {
  admin,
  appointments,
  auth,
  builder,
  common,
  documents,
  inbox,
  inspections,
  issues,
  notices,
  outbox,
  papers,
  photos,
  problems,
  profile,
  projects,
  results,
  stages,
  surveys,
  updates,
  waiting,
};
