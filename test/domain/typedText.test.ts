import { expect, test } from 'vitest';
import { newUser, resetInput } from '@/domain/accounts';
import { text } from '@/domain/fields';
import { normalAccountId } from '@/server/accounts/contacts';
import { hashPassword, passwordMatches } from '@/server/auth/passwords';
import { safeFileName } from '@/utils/fileNames';
import { matchesSearch } from '@/utils/search';

test.each([
  '081-234-5678',
  '๐๘๑ ๒๓๔ ๕๖๗๘',
  '(+66) 81 234 5678',
  '+66 (0)81 234 5678',
  '0066812345678',
  'โทร. 081-234-5678',
  '\u202d081\u202f234\u202f5678\u202c',
])('%j is the same phone', (typed) => expect(normalAccountId(typed)).toBe('+66812345678'));

test.each(['Som@Example.com ', '\u200esom@example.com \u200b', 'som＠example.com'])(
  '%j is the same e-mail, for a new account and at sign-in',
  (email) => {
    expect(newUser.parse({ role: 'customer', displayName: 'Som', email }).email).toBe('som@example.com');
    expect(normalAccountId(email)).toBe('som@example.com');
  },
);

test.each(['123 456', '๑๒๓๔๕๖', '１２３４５６', '\u200e123456\u200b'])('%j is the same reset code', (code) =>
  expect(resetInput.parse({ accountId: 'som@example.com', code, newPassword: 'another1234' }).code).toBe('123456'),
);

test('a password pasted with a stray space matches, and one chosen with a space needs it', async () => {
  expect(await passwordMatches(await hashPassword('abcd-2345-efgh'), 'abcd-2345-efgh ')).toBe(true);
  const spaced = await hashPassword('two words 1 ');
  expect([await passwordMatches(spaced, 'two words 1 '), await passwordMatches(spaced, 'two words 1')]).toEqual([
    true,
    false,
  ]);
});

test('invisible characters do not count towards a minimum', () => {
  expect(text(1, 100).safeParse('\u2060').success).toBe(false);
  expect(text(10, 100).safeParse('ผนังร้าว\u200b\u200b').success).toBe(false);
  expect(text(0, 100).parse(' \u200e ')).toBe('');
});

test.each([
  ['สมชาย ใจดี', 'คุณสมชาย'],
  ['สมชาย ใจดี', 'นาย สมชาย'],
  ['คุณากร', 'คุณ'],
  ['081-234-5678', '(081) 234.5678'],
  ['A–12', 'a-12'],
  ['ใบเสร็จ_งวดที่_3.pdf', 'ใบเสรจงวด๓'],
  ['แบบห้องน้ำ', 'เเบบ นํ้า'],
])('%j is found by %j', (name, query) => expect(matchesSearch(name, query)).toBe(true));

test.each([
  ['สมชาย ใจดี', 'คุณ'],
  ['สมชาย ใจดี', 'คุณสมหญิง'],
  ['งวดที่ 2', 'งวด3'],
])('%j is not found by %j', (name, query) => expect(matchesSearch(name, query)).toBe(false));

test('a file name keeps one extension', () => expect(safeFileName('สัญญา.PDF ', 'application/pdf')).toBe('สัญญา.pdf'));
