import type { inbox as english } from '../en/inbox';
import type { Thai } from '../types';

export const inbox: Thai<typeof english> = {
  unread: 'ยังไม่ได้อ่าน %{count} รายการ',
  readAll: 'ทำเครื่องหมายว่าอ่านแล้วทั้งหมด',
  empty: 'ยังไม่มีการแจ้งเตือน',
  emptyHint: 'เมื่อมีความเคลื่อนไหว เราจะแจ้งให้ทราบที่นี่',
};
