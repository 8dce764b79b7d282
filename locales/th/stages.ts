import type { stages as english } from '../en/stages';
import type { Thai } from '../types';

export const stages: Thai<typeof english> = {
  field: 'งวดงาน',
  none: 'ไม่ระบุงวด',
  numbered: 'งวดที่ %{order}',
  status: {
    pending: 'ยังไม่เริ่ม',
    in_progress: 'กำลังดำเนินการ',
    ready_for_inspection: 'รอตรวจรับ',
    rework: 'แก้ไขงาน',
    accepted: 'ตรวจรับแล้ว',
  },
  toInspect: 'รอตรวจรับ',
  toCome: 'งวดที่เหลือ',
  share: '%{percent}% ของงานทั้งหมด',
  planned: 'ตามแผน',
  actual: 'ทำงานจริง',
  from: 'เริ่ม %{day}',
  until: 'ภายใน %{day}',
  late: 'ช้ากว่าแผน %{count} วัน',
  checklist: 'รายการตรวจ',
  doneOf: 'เสร็จ %{done} จาก %{total}',
  notDone: 'ยังไม่เสร็จ',
  itemDone: 'รายการนี้เสร็จแล้ว',
  evidence: 'รูปประกอบงาน',
  addEvidence: 'เพิ่มรูป: %{item}',
  evidenceHint: 'ถ่ายรูปไว้ก่อนเทปูนหรือปิดทับ เช่น เหล็กเสริม ท่อ และสายไฟ',
  show: 'ดู',
  start: {
    label: 'เริ่มงวดงาน',
    consequence: 'เจ้าของบ้านจะได้รับแจ้งว่าเริ่มงานงวดนี้แล้ว',
  },
  ready: {
    label: 'แจ้งพร้อมตรวจรับ',
    consequence: 'เจ้าของบ้านจะได้รับแจ้งให้ตรวจรับงาน ระหว่างนี้จะแก้รายการตรวจไม่ได้',
  },
  history: 'ประวัติ',
  event: {
    started: 'เริ่มงาน',
    ready: 'แจ้งพร้อมตรวจรับ',
    rejected: 'แจ้งข้อบกพร่อง',
    accepted: 'ตรวจรับงาน',
    amount_changed: 'เปลี่ยนค่างวด',
  },
  repriced: 'จาก %{from} เป็น %{to}',
};
