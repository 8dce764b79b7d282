import type { notices as english } from '../en/notices';
import type { Thai } from '../types';

export const notices: Thai<typeof english> = {
  update: 'อัปเดตใหม่จากหน้างาน',
  stageStarted: 'เริ่มงานงวดใหม่แล้ว',
  stageReady: 'มีงวดงานรอคุณตรวจรับ',
  stageRepriced: 'ค่างวดมีการเปลี่ยนแปลง',
  stage: 'งวดที่ %{order} %{title}',
  accepted: '%{name} ตรวจรับงานแล้ว',
  rejected: '%{name} แจ้งข้อบกพร่อง',
  issueRaised: '%{name} แจ้งเรื่องใหม่',
  issueReply: '%{name} ตอบกลับ',
  issue: {
    open: 'มีการเปิดเรื่องอีกครั้ง',
    acknowledged: 'ทีมงานรับเรื่องแล้ว',
    in_progress: 'ทีมงานกำลังแก้ไขเรื่องที่แจ้ง',
    resolved: 'ทีมงานแก้ไขเรื่องที่แจ้งแล้ว',
    closed: 'ปิดเรื่องแล้ว',
  },
  document: 'มีเอกสารใหม่',
  appointmentNew: 'มีนัดหมายรอการยืนยัน',
  appointment: {
    proposed: 'มีการเลื่อนนัดหมาย',
    confirmed: '%{name} ยืนยันนัดหมายแล้ว',
    reschedule_requested: '%{name} ขอเลื่อนนัด',
    completed: 'นัดหมายเสร็จสิ้นแล้ว',
    cancelled: 'นัดหมายถูกยกเลิก',
  },
  appointmentAt: '%{at} (เวลาไทย) ที่ %{place}',
  reminder: 'เตือนนัดหมาย: %{type}',
  surveyOpened: 'ขอเชิญตอบแบบประเมิน',
  surveyReminder: 'รบกวนสละเวลาตอบแบบประเมิน',
  lowRating: '%{name} ให้คะแนนต่ำ',
  mail: 'เรียน คุณ %{name}\n\n%{title}\n%{body}\n\nดูรายละเอียดได้ในแอปเสาเอก: %{link}\n\n%{company}',
  resetSubject: 'รหัสยืนยันสำหรับตั้งรหัสผ่านใหม่',
  resetText: 'รหัสยืนยันแอปเสาเอกของคุณคือ %{code} ใช้ได้ครั้งเดียวภายใน %{minutes} นาที หากคุณไม่ได้เป็นผู้ขอ ไม่ต้องดำเนินการใด ๆ',
  revision: 'มีเอกสารฉบับแก้ไข',
};
