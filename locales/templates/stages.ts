import type { Locale } from '@/domain/accounts';
import type { StageTemplate } from '@/domain/stageTemplates';

type Both = Record<Locale, string>;

const name: Both = { th: 'มาตรฐาน 8 งวด', en: 'Standard, 8 stages' };

const stages: { title: Both; weightPercent: number; checklist: Both[] }[] = [
  {
    title: { th: 'ทำสัญญา', en: 'Contract' },
    weightPercent: 10,
    checklist: [
      { th: 'ลงนามสัญญาก่อสร้างครบทั้งสองฝ่าย', en: 'Contract signed by both sides' },
      { th: 'ยืนยันแบบบ้านและรายการวัสดุ', en: 'Plans and materials list confirmed' },
      { th: 'ได้รับใบอนุญาตก่อสร้าง', en: 'Building permit received' },
    ],
  },
  {
    title: { th: 'งานฐานราก', en: 'Foundation' },
    weightPercent: 15,
    checklist: [
      { th: 'วางผังและตรวจระยะร่นตามแบบ', en: 'Layout and setbacks match the plan' },
      { th: 'ลงเสาเข็มครบตามจำนวนและความลึก', en: 'All piles placed to depth' },
      { th: 'ตรวจเหล็กเสริมฐานรากก่อนเทคอนกรีต', en: 'Footing rebar checked before the pour' },
      { th: 'เทฐานราก ตอม่อ และคานคอดิน', en: 'Footings, stub columns and ground beams poured' },
      { th: 'วางท่อและอัดน้ำยากันปลวก', en: 'Termite pipes laid and treated' },
    ],
  },
  {
    title: { th: 'งานโครงสร้าง', en: 'Structure' },
    weightPercent: 20,
    checklist: [
      { th: 'เสาได้ดิ่งและขนาดตรงตามแบบ', en: 'Columns plumb and sized to the plan' },
      { th: 'ตรวจเหล็กเสริมคานและพื้นก่อนเท', en: 'Beam and slab rebar checked before the pour' },
      { th: 'เทพื้นและบันไดครบทุกชั้น', en: 'Floors and stairs poured on every level' },
      { th: 'บ่มคอนกรีตครบกำหนด ไม่มีโพรงหรือรอยร้าว', en: 'Concrete cured, with no voids or cracks' },
    ],
  },
  {
    title: { th: 'งานหลังคา', en: 'Roof' },
    weightPercent: 15,
    checklist: [
      { th: 'ติดตั้งโครงหลังคาและทาสีกันสนิม', en: 'Roof frame fixed and rust-proofed' },
      { th: 'ติดตั้งแผ่นสะท้อนความร้อน', en: 'Heat-reflecting foil laid' },
      { th: 'มุงกระเบื้องและครอบสันหลังคา', en: 'Tiles and ridge caps laid' },
      { th: 'ทดสอบฉีดน้ำ ไม่พบการรั่วซึม', en: 'Water test shows no leaks' },
    ],
  },
  {
    title: { th: 'งานผนังและงานระบบ', en: 'Walls and services' },
    weightPercent: 10,
    checklist: [
      { th: 'ก่อผนังพร้อมเสาเอ็นและทับหลัง', en: 'Walls built with stiffeners and lintels' },
      { th: 'ติดตั้งวงกบประตูและหน้าต่าง', en: 'Door and window frames set' },
      { th: 'เดินท่อร้อยสายไฟตามตำแหน่งในแบบ', en: 'Conduits run as the plan shows' },
      { th: 'เดินท่อประปาและทดสอบแรงดัน', en: 'Water pipes run and pressure-tested' },
    ],
  },
  {
    title: { th: 'งานฉาบและฝ้าเพดาน', en: 'Plaster and ceilings' },
    weightPercent: 15,
    checklist: [
      { th: 'ฉาบผนังเรียบ ได้ดิ่งและได้ฉาก', en: 'Plaster smooth, plumb and square' },
      { th: 'ทากันซึมห้องน้ำและทดสอบขังน้ำ', en: 'Bathrooms waterproofed and flood-tested' },
      { th: 'ร้อยสายไฟและติดตั้งสายดิน', en: 'Wiring pulled and earthed' },
      { th: 'ติดตั้งฝ้าเพดานและช่องเซอร์วิส', en: 'Ceilings and access hatches fitted' },
    ],
  },
  {
    title: { th: 'งานตกแต่ง', en: 'Finishes' },
    weightPercent: 10,
    checklist: [
      { th: 'ปูกระเบื้องเรียบ ไม่มีเสียงโปร่ง', en: 'Tiles level, with none hollow' },
      { th: 'ประตูและหน้าต่างเปิดปิดและล็อกได้ดี', en: 'Doors and windows close and lock' },
      { th: 'ติดตั้งสุขภัณฑ์ สวิตช์ และดวงโคม', en: 'Sanitary ware, switches and lights fitted' },
      { th: 'ทาสีภายในและภายนอก', en: 'Painted inside and out' },
    ],
  },
  {
    title: { th: 'ส่งมอบบ้าน', en: 'Handover' },
    weightPercent: 5,
    checklist: [
      { th: 'ทดสอบระบบไฟฟ้า ประปา และปั๊มน้ำ', en: 'Power, water and pump tested' },
      { th: 'เก็บงานและทำความสะอาดทั้งหลัง', en: 'Touch-ups done and the house cleaned' },
      { th: 'ส่งมอบกุญแจและใบรับประกัน', en: 'Keys and warranties handed over' },
    ],
  },
];

/** The usual Thai schedule of eight stages. */
export function standardStages(locale: Locale): StageTemplate {
  return {
    id: `standard-${locale}`,
    name: name[locale],
    stages: stages.map(({ title, weightPercent, checklist }) => ({
      title: title[locale],
      weightPercent,
      checklist: checklist.map((item) => item[locale]),
    })),
  };
}
