import type { papers as english } from '../en/papers';
import type { Thai } from '../types';

export const papers: Thai<typeof english> = {
  certificate: {
    title: 'ใบตรวจรับงาน',
    name: 'ใบตรวจรับงานงวดที่ %{order}',
    house: 'บ้าน',
    stage: 'งวดงาน',
    amount: 'ค่างวด',
    acceptedBy: 'ผู้ตรวจรับ',
    acceptedAt: 'ตรวจรับเมื่อ',
    note: 'หมายเหตุของผู้ตรวจรับ',
    checklist: 'รายการตรวจ',
    rounds: 'การตรวจครั้งก่อน',
    round: 'ครั้งที่ %{round}',
    fixed: 'แก้ไขแล้ว',
    unfixed: 'ยังค้างอยู่ ณ วันตรวจรับ',
    reservations: 'งานเก็บ',
    photos: 'รูปหน้างาน',
    footer: 'บันทึกการตรวจรับงานผ่านแอปเสาเอก',
  },
  export: {
    submittedAt: 'ส่งเมื่อ (เวลาไทย)',
    customer: 'ลูกค้า',
    project: 'โครงการ',
    survey: 'แบบประเมิน',
    followUp: 'การติดตาม',
  },
};
