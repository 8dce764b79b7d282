import type { Stage } from '@/domain/stages';
import type { StageTemplate } from '@/domain/stageTemplates';
import type { Db } from '../db/database';
import { table } from '../db/tables';

export const stageTemplates = table<StageTemplate>({ name: 'stage_templates', columns: 'id, name, stages' });

export function insertStageTemplate(db: Db, name: string, stages: Stage[]): Promise<StageTemplate> {
  const outline = stages.map(({ title, weightPercent, checklist }) => ({
    title,
    weightPercent,
    checklist: checklist.map((item) => item.text),
  }));
  return db.one(
    `insert into stage_templates (name, stages) values ($1, $2) returning ${stageTemplates.columns}`,
    name,
    JSON.stringify(outline),
  );
}

export async function deleteStageTemplate(db: Db, id: string): Promise<void> {
  await db.run('delete from stage_templates where id = $1', id);
}
