import { numberedQuestions, type SurveyContent } from '@/domain/surveyRules';
import type { QuestionKind, SurveyTemplate } from '@/domain/surveys';

type Both = [thai: string, english: string];

function inBothLanguages(
  title: Both,
  questions: { kind: QuestionKind; prompt: Both; options?: Both[] }[],
): SurveyContent {
  return {
    title: title[0],
    questions: numberedQuestions(
      questions.map(({ kind, prompt, options }) => ({
        kind,
        prompt: prompt[0],
        options: options?.map(([thai]) => thai),
      })),
    ),
    translation: {
      locale: 'en',
      title: title[1],
      questions: questions.map(({ prompt, options }) => ({
        prompt: prompt[1],
        options: options?.map(([, english]) => english) ?? null,
      })),
    },
  };
}

/** Stored answers are pooled by these questions' order and Thai options: to change either, add a template. */
export const surveyTemplates: Record<SurveyTemplate, SurveyContent> = {
  after_stage: inBothLanguages(
    ['แบบประเมินความพึงพอใจหลังตรวจรับงวดงาน', 'How did this stage go?'],
    [
      {
        kind: 'rating',
        prompt: ['คุณพึงพอใจกับคุณภาพงานงวดนี้เพียงใด', 'How satisfied are you with the work in this stage?'],
      },
      {
        kind: 'rating',
        prompt: [
          'คุณพึงพอใจกับการแจ้งความคืบหน้าของทีมงานเพียงใด',
          'How satisfied are you with how the team kept you informed?',
        ],
      },
      { kind: 'text', prompt: ['งวดต่อไปอยากให้เราปรับปรุงเรื่องใด', 'What should we do better in the next stage?'] },
    ],
  ),
  handover: inBothLanguages(
    ['แบบประเมินความพึงพอใจหลังส่งมอบบ้าน', 'Your new home: how did we do?'],
    [
      {
        kind: 'rating',
        prompt: ['โดยรวมแล้ว คุณพึงพอใจกับบ้านของคุณเพียงใด', 'Overall, how satisfied are you with your house?'],
      },
      {
        kind: 'rating',
        prompt: ['คุณพึงพอใจกับฝีมือช่างและวัสดุเพียงใด', 'How satisfied are you with the workmanship and materials?'],
      },
      {
        kind: 'rating',
        prompt: ['คุณพึงพอใจกับระยะเวลาก่อสร้างเพียงใด', 'How satisfied are you with how long the build took?'],
      },
      {
        kind: 'rating',
        prompt: ['คุณพึงพอใจกับการแก้ไขเรื่องที่แจ้งเพียงใด', 'How satisfied are you with how we put things right?'],
      },
      {
        kind: 'choice',
        prompt: ['เรื่องใดที่เราควรปรับปรุงมากที่สุด', 'What should we improve most?'],
        options: [
          ['คุณภาพงาน', 'Quality of work'],
          ['ความตรงต่อเวลา', 'Keeping to schedule'],
          ['การสื่อสาร', 'Communication'],
          ['ความเรียบร้อยของหน้างาน', 'A tidy site'],
          ['ไม่มี', 'Nothing'],
        ],
      },
      {
        kind: 'choice',
        prompt: ['คุณจะแนะนำเราให้ญาติหรือเพื่อนหรือไม่', 'Would you recommend us to family or friends?'],
        options: [
          ['แนะนำแน่นอน', 'Yes, certainly'],
          ['อาจจะแนะนำ', 'Perhaps'],
          ['ไม่แนะนำ', 'No'],
        ],
      },
      { kind: 'text', prompt: ['มีอะไรอยากบอกเราเพิ่มเติมไหม', 'Is there anything else you would like to tell us?'] },
    ],
  ),
};
