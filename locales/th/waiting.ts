import type { waiting as english } from '../en/waiting';
import type { Thai } from '../types';

export const waiting: Thai<typeof english> = {
  hint: 'ทุกโครงการ เรียงจากที่รอนานที่สุด',
  empty: 'ไม่มีงานค้าง',
  emptyHint: 'งานรอตรวจรับ งานแก้ไข และเรื่องที่แจ้งจะแสดงที่นี่จนกว่าจะเสร็จ',
  on: {
    team: 'รอทีมงาน',
    customer: 'รอเจ้าของบ้าน',
  },
  for: {
    inspection: 'รอตรวจรับ',
    rework: 'รอแก้ไขงาน',
    answer: 'รอรับเรื่อง',
    fix: 'รอดำเนินการ',
    closing: 'รอปิดเรื่อง',
  },
  days: '%{count} วัน',
  today: 'วันนี้',
};
