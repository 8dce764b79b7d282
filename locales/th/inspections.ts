import type { inspections as english } from '../en/inspections';
import type { Thai } from '../types';

export const inspections: Thai<typeof english> = {
  guide: 'ตรวจดูงานและรูปทีละรายการ แล้วเลือกตรวจรับงานหรือแจ้งข้อบกพร่อง',
  looksRight: 'เรียบร้อย',
  noteDefect: 'พบข้อบกพร่อง',
  defectNoted: 'จดข้อบกพร่องไว้แล้ว',
  unsent: 'คุณจดข้อบกพร่องไว้ %{count} รายการ ยังไม่ได้ส่ง',
  accept: 'ตรวจรับงาน',
  acceptHeading: 'ตรวจรับงาน',
  youAccept: 'คุณกำลังตรวจรับ',
  acceptConsequence: 'เมื่อยืนยันแล้วจะยกเลิกไม่ได้ คุณจะได้รับใบตรวจรับงานในหน้าเอกสาร',
  confirmAccept: 'ยืนยันการตรวจรับงาน',
  signatureNote: 'หมายเหตุของผู้ตรวจรับ (ไม่บังคับ)',
  stillOpen: 'งวดนี้ยังมีข้อบกพร่องรอแก้ไข %{count} รายการ',
  reservations: 'งานเก็บเล็กน้อย',
  reservationsHint: 'งานเล็กน้อยที่ขอให้ทีมงานเก็บภายหลัง โดยไม่กระทบการตรวจรับ',
  asReservations: 'ย้ายไปเป็นงานเก็บ',
  report: 'แจ้งข้อบกพร่อง',
  reportConsequence: 'ทีมงานจะแก้ไขงานงวดนี้ และแจ้งให้คุณตรวจอีกครั้งเมื่อแก้ครบทุกรายการ',
  sendReport: 'ส่งให้ทีมงาน',
  keepInspecting: 'บันทึกและตรวจต่อ',
  sendAsIssues: 'แจ้งเป็นเรื่องทั่วไปแทน',
  queued: {
    accepted: 'การตรวจรับของคุณกำลังรอส่ง และจะมีผลเมื่อส่งสำเร็จ',
    rejected: 'รายการข้อบกพร่องของคุณกำลังรอส่ง',
  },
  finding: {
    defects: {
      numbered: 'ข้อบกพร่องจุดที่ %{number}',
      text: 'พบปัญหาอะไร',
      add: 'เพิ่มข้อบกพร่อง',
    },
    reservations: {
      numbered: 'งานเก็บจุดที่ %{number}',
      text: 'ต้องเก็บงานอะไร',
      add: 'เพิ่มงานเก็บ',
    },
  },
  place: 'บริเวณที่พบ (ไม่บังคับ)',
  placeExample: 'เช่น ห้องน้ำชั้นบน',
  defects: 'ข้อบกพร่อง',
  before: 'ก่อนแก้ไข',
  after: 'หลังแก้ไข',
  noPhoto: 'ไม่มีรูป',
};
