import type { surveys as english } from '../en/surveys';
import type { Thai } from '../types';

export const surveys: Thai<typeof english> = {
  heading: 'แบบประเมินความพึงพอใจ',
  bannerAnswered: 'ขอบคุณที่ตอบแบบประเมิน',
  length: 'มีทั้งหมด %{count} ข้อ',
  whoSees: 'เฉพาะผู้ดูแลระบบของบริษัทเท่านั้นที่เห็นคำตอบพร้อมชื่อของคุณ ทีมหน้างานและเจ้าของบ้านท่านอื่นจะไม่เห็น',
  begin: 'เริ่มตอบ',
  step: 'ข้อ %{step} จาก %{total}',
  optional: 'ไม่บังคับ',
  review: 'ตรวจทานคำตอบ',
  change: 'แก้คำตอบข้อ %{number}',
  noAnswer: 'ไม่ได้ตอบ',
  submit: 'ส่งคำตอบ',
  thanks: 'ขอบคุณสำหรับคำตอบ',
  thanksHint: 'ความเห็นของคุณช่วยให้เราสร้างบ้านได้ดียิ่งขึ้น',
  yourAnswers: 'คำตอบของคุณ',
  rating: {
    '1': 'ไม่พอใจมาก',
    '2': 'ไม่พอใจ',
    '3': 'ปานกลาง',
    '4': 'พอใจ',
    '5': 'พอใจมาก',
  },
  phase: {
    draft: 'ฉบับร่าง',
    scheduled: 'ตั้งเวลาไว้',
    open: 'เปิดรับคำตอบ',
    closed: 'ปิดแล้ว',
  },
};
