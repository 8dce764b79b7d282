import type { photos as english } from '../en/photos';
import type { Thai } from '../types';

export const photos: Thai<typeof english> = {
  empty: 'ยังไม่มีรูปภาพ',
  emptyHint: 'รูปจากหน้างานจะรวมไว้ที่นี่ แยกตามหมวดงาน',
  count: '%{count} รูป',
  field: 'รูปภาพ (%{count}/%{max})',
  camera: 'ถ่ายรูป',
  library: 'เลือกรูป',
  numbered: 'รูปที่ %{number}',
  remove: 'นำรูปที่ %{number} ออก',
  latest: 'รูปล่าสุด',
  takenAt: 'รูปถ่ายเมื่อ %{at}',
  previous: 'รูปก่อนหน้า',
  next: 'รูปถัดไป',
  tooMany: 'แนบได้สูงสุด %{max} รูป จึงไม่ได้แนบรูปที่เกินมา',
  unreadable: 'เปิดรูป %{name} ไม่ได้ กรุณาเลือกรูปอื่น',
  notAdded: 'เพิ่มรูปไม่สำเร็จ กรุณาเลือกทีละรูป และตรวจพื้นที่ว่างในเครื่อง',
  cameraRefused: 'กรุณาอนุญาตการใช้กล้องในการตั้งค่า',
  categoryField: 'หมวดรูปภาพ',
  category: {
    foundation: 'ฐานราก',
    structure: 'โครงสร้าง',
    roof: 'หลังคา',
    electrical: 'ไฟฟ้า',
    plumbing: 'ประปา',
    finishing: 'งานตกแต่ง',
    other: 'อื่น ๆ',
  },
};
