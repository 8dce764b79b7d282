import type { profile as english } from '../en/profile';
import type { Thai } from '../types';

export const profile: Thai<typeof english> = {
  details: 'ข้อมูลส่วนตัว',
  name: 'ชื่อ-นามสกุล',
  email: 'อีเมล',
  phone: 'เบอร์โทร',
  contactHint: 'ใช้อีเมลหรือเบอร์โทรเข้าสู่ระบบได้ กรอกอย่างน้อยหนึ่งอย่าง',
  passwordHint: 'กรอกเฉพาะเมื่อเปลี่ยนอีเมลหรือเบอร์โทร',
  language: 'ภาษา',
  changePassword: 'เปลี่ยนรหัสผ่าน',
  passwordChanged: 'เปลี่ยนรหัสผ่านแล้ว',
  otherDevices: 'เครื่องอื่นของคุณจะออกจากระบบ',
  notifications: 'การแจ้งเตือน',
  notificationsHint: 'หัวข้อที่ปิดจะไม่เด้งเตือนและไม่ส่งอีเมล แต่ยังดูได้ในหน้าแจ้งเตือน',
  kind: {
    update: 'อัปเดตหน้างาน',
    stage: 'งวดงาน',
    appointment: 'นัดหมาย',
    issue: 'เรื่องที่แจ้ง',
    survey: 'แบบประเมิน',
    document: 'เอกสาร',
  },
  signOut: 'ออกจากระบบ',
  signOutQuestion: 'ออกจากระบบในเครื่องนี้หรือไม่',
  signOutHint: 'เอกสารที่ดาวน์โหลด ฉบับร่าง และการเตือนนัดหมายจะถูกลบออกจากเครื่องนี้',
  signOutUnsent: 'มี %{count} รายการที่ยังไม่ได้ส่ง หากออกจากระบบ รายการเหล่านี้จะหายไปถาวร',
};
