import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { bangkokDay, DAY_MS } from '@/domain/calendar';
import type { Document } from '@/domain/documents';
import type { Inspection } from '@/domain/inspections';
import { amountsFromWeights } from '@/domain/money';
import type { Photo, PhotoCategory } from '@/domain/photos';
import type { Project } from '@/domain/projects';
import type { Stage } from '@/domain/stages';
import { standardStages } from '@/locales/templates/stages';
import { serverRoot } from '@/server/root';
import { formatBaht } from '@/utils/amounts';
import { fromWallClock } from '@/utils/dates';
import { formOf, type Caller } from '../server/caller';
import type { DevServer } from '../server/devServer';
import { diary } from './diary';
import { drawFloorPlan, drawPicture, type Scene } from './pictures';

export const STAGE_DAYS = 24;

export interface Crew {
  server: DevServer;
  admin: Caller;
  foreman: Caller;
}

export interface HousePlan extends Pick<Project, 'name' | 'plotLabel' | 'houseModel' | 'contractTotal'> {
  owners: Caller[];
  daysAgo: number;
  roof: string;
}

function paper(title: string, line: string): Promise<Buffer> {
  const pdf = new PdfDocument({ size: 'A4', font: join(serverRoot, 'fonts/Sarabun-Regular.ttf') });
  pdf.fontSize(24).text(title, { align: 'center' }).moveDown().fontSize(14).text(line).text('เอกสารตัวอย่าง').end();
  return buffer(pdf);
}

/** One demo house, built day by day through the API while the server's clock is set back. */
export class Site {
  readonly id = crypto.randomUUID();
  private readonly path = `/projects/${this.id}`;
  private readonly crew: Crew;
  private readonly plan: HousePlan;
  private takes = 0;

  constructor(crew: Crew, plan: HousePlan) {
    this.crew = crew;
    this.plan = plan;
  }

  private dateOf(day: number): string {
    return bangkokDay(new Date(Date.now() + (day - this.plan.daysAgo) * DAY_MS));
  }

  /** Sets the server's clock to some time in working hours on a day of the build. */
  on(day: number): void {
    const time = `${10 + (day % 7)}:${10 + ((day * 17) % 50)}`;
    this.crew.server.clock.offsetMs = Date.parse(fromWallClock(`${this.dateOf(day)}T${time}`)) - Date.now();
  }

  async stage(order: number): Promise<Stage> {
    return (await this.crew.admin.list<Stage>(`${this.path}/stages`))[order - 1];
  }

  photos(by: Caller, category: PhotoCategory, scenes: Scene[]): Promise<string[]> {
    const upload = async (scene: Scene): Promise<string> =>
      (
        await by.post<Photo>(
          `${this.path}/photos`,
          formOf({ category }, await drawPicture(scene, this.takes++, this.plan.roof)),
        )
      ).id;
    return Promise.all(scenes.map(upload));
  }

  private async file(fields: Record<string, string>, bytes: Promise<Buffer>): Promise<Document> {
    return this.crew.foreman.post(`${this.path}/documents`, formOf(fields, await bytes));
  }

  async sign(): Promise<this> {
    const { admin, foreman } = this.crew;
    const { name, contractTotal, owners } = this.plan;
    const outline = standardStages('th').stages;
    const amounts = amountsFromWeights(
      contractTotal,
      outline.map((stage) => stage.weightPercent),
    );
    const span = (from: number, to: number): string[] => [
      this.dateOf(from * STAGE_DAYS),
      this.dateOf(to * STAGE_DAYS - 5),
    ];
    const stages = outline.map((stage, index) => {
      const [plannedStartDate, plannedEndDate] = span(index, index + 1);
      return {
        ...stage,
        amount: amounts[index],
        checklist: stage.checklist.map((text) => ({ text })),
        plannedStartDate,
        plannedEndDate,
      };
    });
    const [startDate, plannedEndDate] = span(0, stages.length);
    this.on(0);
    await admin.post('/projects', { ...this.plan, owners: undefined, id: this.id, startDate, plannedEndDate, stages });
    for (const { user } of [...owners, foreman]) await admin.ok('PUT', `${this.path}/members/${user.id}`);
    await this.file(
      { type: 'quotation', name: 'ใบเสนอราคาและรายการวัสดุ' },
      paper('ใบเสนอราคา', formatBaht(contractTotal)),
    );
    await this.file({ type: 'contract', name: 'สัญญาว่าจ้างก่อสร้างบ้าน' }, paper('สัญญาว่าจ้างก่อสร้าง', name));
    const first = await this.file({ type: 'plan', name: 'แปลนพื้นชั้นล่าง' }, drawFloorPlan(0));
    await this.file({ type: 'plan', name: 'แปลนพื้นชั้นล่าง (ขยายครัว)', replacesId: first.id }, drawFloorPlan(1));
    return this;
  }

  /** Starts a stage, posts its updates and ticks its items: all of them, or the first `ticks`. */
  async work(order: number, ticks = Infinity): Promise<void> {
    const { foreman } = this.crew;
    const { id: stageId, checklist } = await this.stage(order);
    const start = (order - 1) * STAGE_DAYS;
    this.on(start + 1);
    await foreman.post(`/stages/${stageId}/start`);
    for (const [index, [text, category, ...scenes]] of diary[order - 1].entries()) {
      this.on(start + 5 * (index + 1));
      await foreman.post(`${this.path}/updates`, {
        text,
        stageId,
        photoIds: await this.photos(foreman, category, scenes),
      });
    }
    for (const { id, text } of checklist.slice(0, ticks)) {
      const hidden = (
        [
          ['เหล็กเสริม', 'foundation', 'rebar'],
          ['สายไฟ', 'electrical', 'wires'],
          ['ท่อน้ำ', 'plumbing', 'pipes'],
          ['ท่อประปา', 'plumbing', 'pipes'],
        ] as const
      ).find(([word]) => text.includes(word));
      const photoIds = hidden && (await this.photos(foreman, hidden[1], [hidden[2]]));
      await foreman.ok('PATCH', `/stages/${stageId}/checklist/${id}`, { done: true, photoIds });
    }
    if (ticks >= checklist.length) await this.offer(order, 16);
  }

  async offer(order: number, day: number): Promise<void> {
    this.on((order - 1) * STAGE_DAYS + day);
    await this.crew.foreman.post(`/stages/${(await this.stage(order)).id}/ready`);
  }

  private async decide(order: number, day: number, decision: object): Promise<Inspection> {
    const { id, version } = await this.stage(order);
    this.on((order - 1) * STAGE_DAYS + day);
    return this.plan.owners[0].post(`/stages/${id}/inspections`, { ...decision, stageVersion: version });
  }

  /** The owner reports defects, and the foreman puts the first of them right. */
  async reject(order: number, found: { text: string; place: string }[]): Promise<void> {
    const { foreman } = this.crew;
    const defects = await Promise.all(
      found.map(async (defect) => ({
        ...defect,
        photoIds: await this.photos(this.plan.owners[0], 'other', ['crack']),
      })),
    );
    const { issueIds } = await this.decide(order, 17, { result: 'rejected', defects });
    this.on((order - 1) * STAGE_DAYS + 20);
    const fix = {
      note: 'สกัดและซ่อมด้วยปูนไม่หดตัว วิศวกรตรวจแล้วครับ',
      photoIds: await this.photos(foreman, 'other', ['mended']),
    };
    await foreman.post(`/issues/${issueIds[0]}/status`, { status: 'resolved', ...fix });
  }

  /** Builds the stages up to `last`, each accepted at the first inspection, with its receipt. */
  async complete(last: number): Promise<void> {
    for (let order = 1; order <= last; order++) {
      await this.work(order);
      await this.decide(order, 18, { result: 'accepted', comment: 'ตรวจแล้ว งานเรียบร้อยดี' });
      const { id: stageId, amount } = await this.stage(order);
      await this.file(
        { type: 'receipt', name: `ใบเสร็จรับเงิน งวดที่ ${order}`, stageId },
        paper('ใบเสร็จรับเงิน', formatBaht(amount)),
      );
      await this.certificateOf(stageId);
    }
  }

  /** A job draws the certificate, and dates it by the clock, which therefore must not move on yet. */
  private async certificateOf(stageId: string): Promise<void> {
    const documents = await this.crew.admin.list<Document>(`${this.path}/documents`);
    if (documents.some((document) => document.inspectionId && document.stageId === stageId)) return;
    await new Promise((resolve) => setTimeout(resolve, 20));
    await this.certificateOf(stageId);
  }
}
