import type { projects as english } from '../en/projects';
import type { Thai } from '../types';

export const projects: Thai<typeof english> = {
  heading: 'โครงการ',
  empty: 'ยังไม่มีโครงการที่เชื่อมกับบัญชีของคุณ',
  emptyHint: 'โครงการจะแสดงที่นี่เมื่อบริษัทเพิ่มชื่อคุณแล้ว',
  status: {
    active: 'กำลังก่อสร้าง',
    on_hold: 'พักงาน',
    handed_over: 'ส่งมอบบ้านแล้ว',
  },
  progress: 'ความคืบหน้า',
  awaitingYou: '%{percent}% รอคุณตรวจรับ',
  awaiting: '%{percent}% รอตรวจรับ',
  inRework: '%{percent}% กำลังแก้ไขงาน',
  currentStage: 'งวดปัจจุบัน',
  allAccepted: 'ตรวจรับครบทุกงวดแล้ว',
  plannedEnd: 'กำหนดแล้วเสร็จ',
  lead: {
    ready_for_inspection: 'มีงานรอคุณตรวจรับ',
    rework: 'มีงานที่ต้องแก้ไข',
  },
  nextAppointment: 'นัดหมายถัดไป',
  latestUpdates: 'อัปเดตล่าสุด',
  openIssues: 'เรื่องที่รอดำเนินการ %{count} เรื่อง',
  noOpenIssues: 'ไม่มีเรื่องค้าง',
  resolvedIssues: 'แก้ไขแล้ว รอปิด %{count} เรื่อง',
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
