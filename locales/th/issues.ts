import type { issues as english } from '../en/issues';
import type { Thai } from '../types';

export const issues: Thai<typeof english> = {
  heading: 'เรื่องที่แจ้ง',
  new: 'แจ้งเรื่องใหม่',
  title: 'หัวข้อ',
  description: 'รายละเอียด',
  send: 'ส่งเรื่อง',
  empty: 'ยังไม่มีเรื่องที่แจ้ง',
  emptyHint: 'แจ้งข้อบกพร่อง คำถาม หรือข้อเสนอแนะ แล้วติดตามได้ที่นี่',
  category: {
    defect: 'ข้อบกพร่อง',
    question: 'คำถาม',
    suggestion: 'ข้อเสนอแนะ',
  },
  reservation: 'งานเก็บ',
  status: {
    open: 'รอรับเรื่อง',
    acknowledged: 'รับเรื่องแล้ว',
    in_progress: 'กำลังดำเนินการ',
    resolved: 'เรียบร้อยแล้ว',
    closed: 'ปิดเรื่องแล้ว',
  },
  move: {
    open: 'เปิดเรื่องอีกครั้ง',
    acknowledged: 'รับเรื่อง',
    in_progress: 'เริ่มดำเนินการ',
    resolved: 'แจ้งว่าเรียบร้อยแล้ว',
    closed: 'ปิดเรื่อง',
  },
  note: {
    resolved: 'ดำเนินการอย่างไร',
    open: 'ยังมีปัญหาอะไร',
  },
  afterPhotoHint: 'เจ้าของบ้านจะเห็นรูปนี้เทียบกับรูปก่อนแก้ไข',
  closeQuestion: 'ปิดเรื่องนี้หรือไม่',
  closeConsequence: 'เรื่องที่ปิดแล้วจะเปิดอีกครั้งไม่ได้',
  reopenUntil: 'เปิดเรื่องอีกครั้งได้ถึง %{at}',
  timeline: 'ประวัติการดำเนินการ',
  thread: 'ข้อความ',
  reply: 'ข้อความของคุณ',
  sendReply: 'ส่งข้อความ',
  reopened: 'เปิดเรื่องอีกครั้ง',
};
