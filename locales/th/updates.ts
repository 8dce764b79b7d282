import type { updates as english } from '../en/updates';
import type { Thai } from '../types';

export const updates: Thai<typeof english> = {
  heading: 'อัปเดตหน้างาน',
  new: 'เขียนอัปเดต',
  text: 'วันนี้หน้างานเป็นอย่างไร',
  post: 'ส่งอัปเดต',
  empty: 'ยังไม่มีอัปเดต',
  emptyHint: 'ความคืบหน้าและรูปจากหน้างานจะแสดงที่นี่',
};
