import type { projects as english } from '../en/projects';
import type { Thai } from '../types';

export const projects: Thai<typeof english> = {
  heading: 'โครงการ',
  empty: 'ยังไม่มีโครงการในบัญชีของคุณ',
  emptyHint: 'โครงการจะแสดงที่นี่เมื่อบริษัทเพิ่มชื่อคุณแล้ว',
  status: {
    active: 'กำลังก่อสร้าง',
    on_hold: 'หยุดชั่วคราว',
    handed_over: 'ส่งมอบบ้านแล้ว',
  },
  progress: 'ความคืบหน้า',
  awaitingYou: 'รอคุณตรวจรับ %{percent}%',
  awaiting: 'รอตรวจรับ %{percent}%',
  inRework: 'อีก %{percent}% รอแก้ไขงาน',
  currentStage: 'งวดปัจจุบัน',
  allAccepted: 'ตรวจรับครบทุกงวดแล้ว',
  plannedEnd: 'กำหนดแล้วเสร็จ',
  lead: {
    ready_for_inspection: 'มีงานรอคุณตรวจรับ',
    rework: 'มีงานที่ต้องแก้ไข',
    reworked: 'แก้ไขครบแล้ว แจ้งพร้อมตรวจรับอีกครั้ง',
    proposed: 'มีนัดหมายรอคุณยืนยัน',
    reschedule_requested: 'เจ้าของบ้านขอเลื่อนนัด',
  },
  nextAppointment: 'นัดหมายถัดไป',
  latestUpdates: 'อัปเดตล่าสุด',
  openIssues: 'มีเรื่องค้าง %{count} เรื่อง',
  noOpenIssues: 'ไม่มีเรื่องค้าง',
  resolvedIssues: 'เรียบร้อยแล้ว รอปิด %{count} เรื่อง',
  section: {
    update: 'อัปเดต',
    stage: 'งวดงาน',
    photo: 'รูปภาพ',
    document: 'เอกสาร',
    appointment: 'นัดหมาย',
    issue: 'เรื่องที่แจ้ง',
  },
  add: {
    update: '+ อัปเดต',
    document: '+ อัปโหลด',
    appointment: '+ นัดหมาย',
    issue: '+ แจ้งเรื่อง',
  },
};
