import { accountRoutes } from './accounts/routes';
import { appointmentRoutes } from './appointments/routes';
import { authRoutes } from './auth/routes';
import { diagnosticRoutes } from './diagnostics/routes';
import { documentRoutes } from './documents/routes';
import type { Route } from './http/route';
import { inspectionRoutes } from './inspections/routes';
import { issueRoutes } from './issues/routes';
import { notificationRoutes } from './notifications/routes';
import { photoRoutes } from './photos/routes';
import { projectRoutes } from './projects/routes';
import { resultRoutes } from './results/routes';
import { stageRoutes } from './stages/routes';
import { stageTemplateRoutes } from './stageTemplates/routes';
import { surveyRoutes } from './surveys/routes';
import { syncRoutes } from './sync/routes';
import { updateRoutes } from './updates/routes';
import { waitingRoutes } from './waiting/routes';

/** Express tries these in order, so the busiest come first. */
export const routes: Route[] = [
  ...syncRoutes,
  ...updateRoutes,
  ...stageRoutes,
  ...photoRoutes,
  ...documentRoutes,
  ...projectRoutes,
  ...inspectionRoutes,
  ...issueRoutes,
  ...appointmentRoutes,
  ...notificationRoutes,
  ...surveyRoutes,
  ...resultRoutes,
  ...waitingRoutes,
  ...stageTemplateRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...diagnosticRoutes,
];
