import type Ionicons from '@expo/vector-icons/Ionicons';
import type { AppointmentStatus, AppointmentType } from '@/domain/appointments';
import type { DocumentType } from '@/domain/documents';
import type { IssueCategory, IssueStatus } from '@/domain/issues';
import type { NotificationKind } from '@/domain/notifications';
import type { ProjectStatus } from '@/domain/projects';
import type { StageStatus } from '@/domain/stages';
import type { Tone } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** A status has an icon as well as a colour, so that colour is never the only sign of it. */
export interface Look {
  icon: IconName;
  tone: Tone;
}

export const projectLooks: Record<ProjectStatus, Look> = {
  active: { icon: 'hammer', tone: 'primary' },
  on_hold: { icon: 'pause', tone: 'waiting' },
  handed_over: { icon: 'key', tone: 'success' },
};

export const stageLooks: Record<StageStatus, Look> = {
  pending: { icon: 'ellipse-outline', tone: 'neutral' },
  in_progress: { icon: 'hammer', tone: 'primary' },
  ready_for_inspection: { icon: 'eye', tone: 'waiting' },
  rework: { icon: 'build', tone: 'danger' },
  accepted: { icon: 'checkmark-circle', tone: 'success' },
};

export const issueLooks: Record<IssueStatus, Look> = {
  open: { icon: 'alert-circle', tone: 'waiting' },
  acknowledged: { icon: 'eye', tone: 'primary' },
  in_progress: { icon: 'build', tone: 'primary' },
  resolved: { icon: 'checkmark-circle', tone: 'success' },
  closed: { icon: 'lock-closed', tone: 'neutral' },
};

export const appointmentLooks: Record<AppointmentStatus, Look> = {
  proposed: { icon: 'help-circle', tone: 'waiting' },
  confirmed: { icon: 'checkmark-circle', tone: 'success' },
  reschedule_requested: { icon: 'swap-horizontal', tone: 'waiting' },
  completed: { icon: 'checkmark-done', tone: 'neutral' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
};

export const surveyLooks: Record<'draft' | 'scheduled' | 'open' | 'closed', Look> = {
  draft: { icon: 'create', tone: 'neutral' },
  scheduled: { icon: 'time', tone: 'waiting' },
  open: { icon: 'radio-button-on', tone: 'success' },
  closed: { icon: 'lock-closed', tone: 'neutral' },
};

export const kindIcons: Record<NotificationKind | 'photo', IconName> = {
  update: 'newspaper-outline',
  stage: 'layers-outline',
  photo: 'images-outline',
  document: 'folder-open-outline',
  appointment: 'calendar-outline',
  issue: 'chatbubbles-outline',
  survey: 'star-outline',
};

export const issueIcons: Record<IssueCategory, IconName> = {
  defect: 'warning-outline',
  question: 'help-circle-outline',
  suggestion: 'bulb-outline',
};

export const appointmentIcons: Record<AppointmentType, IconName> = {
  inspection: 'eye-outline',
  material_selection: 'color-palette-outline',
  other: 'calendar-outline',
};

export const documentIcons: Record<DocumentType, IconName> = {
  contract: 'document-text-outline',
  plan: 'map-outline',
  receipt: 'receipt-outline',
  quotation: 'pricetags-outline',
  other: 'document-outline',
};
