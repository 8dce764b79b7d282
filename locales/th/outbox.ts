import type { outbox as english } from '../en/outbox';
import type { Thai } from '../types';

export const outbox: Thai<typeof english> = {
  heading: 'รายการรอส่ง',
  empty: 'ส่งครบทุกรายการแล้ว',
  emptyHint: 'รายการที่ทำตอนไม่มีสัญญาณจะรออยู่ที่นี่ และส่งให้เองเมื่อเชื่อมต่อได้',
  pending: 'รอส่ง',
  uploading: 'กำลังอัปโหลด %{progress}',
  offline: 'ออฟไลน์',
  waiting: 'รอส่ง %{count} รายการ',
  syncedAt: 'ข้อมูลล่าสุด %{at}',
  refused: 'ส่งไม่สำเร็จ %{count} รายการ',
  sendAgain: 'ส่งอีกครั้ง',
  stop: 'หยุดส่ง',
  command: {
    postUpdate: 'อัปเดตหน้างาน',
    startStage: 'เริ่มงวดงาน',
    tickItem: 'รายการตรวจ',
    markReady: 'แจ้งพร้อมตรวจรับ',
    inspect: 'ผลการตรวจงาน',
    raiseIssue: 'แจ้งเรื่องใหม่',
    moveIssue: 'สถานะเรื่องที่แจ้ง',
    reply: 'ข้อความตอบกลับ',
    uploadDocument: 'อัปโหลดเอกสาร',
    changeDocument: 'แก้ไขข้อมูลเอกสาร',
    withdrawDocument: 'ถอนเอกสาร',
    proposeAppointment: 'นัดหมายใหม่',
    moveAppointment: 'เปลี่ยนแปลงนัดหมาย',
    respond: 'คำตอบแบบประเมิน',
    markRead: 'อ่านการแจ้งเตือน',
    setPreferences: 'การตั้งค่า',
  },
};
