import type { NewUser } from '@/domain/accounts';

/** The demo's logins. The company and everyone in it are made up. */
export const logins = {
  owner: {
    about: 'homeowner, with a stage to inspect (Thai)',
    role: 'customer',
    displayName: 'มาลี ศรีสุวรรณ',
    email: 'owner@example.com',
    phone: '080-000-0001',
    locale: 'th',
  },
  partner: {
    about: 'her husband, who shares the house (English)',
    role: 'customer',
    displayName: 'Daniel Srisuwan',
    email: 'partner@example.com',
    locale: 'en',
  },
  foreman: {
    about: 'foreman of every house',
    role: 'staff',
    displayName: 'ช่างสมชาย ใจมั่น',
    email: 'foreman@example.com',
    phone: '080-000-0002',
    locale: 'th',
  },
  admin: {
    about: 'admin; widen the window for two panes',
    role: 'admin',
    displayName: 'พิมพ์ชนก เรือนมงคล',
    email: 'admin@example.com',
    locale: 'th',
  },
  reworking: {
    about: 'homeowner whose stage is in rework',
    role: 'customer',
    displayName: 'วิชัย ทองประเสริฐ',
    email: 'rework@example.com',
    phone: '080-000-0003',
    locale: 'th',
  },
  starting: {
    about: 'homeowner whose house has just begun',
    role: 'customer',
    displayName: 'อรุณี แก้วกาญจน์',
    email: 'new@example.com',
    locale: 'th',
  },
  settled: {
    about: 'homeowner whose house is handed over',
    role: 'customer',
    displayName: 'ธนากร พงษ์ไพศาล',
    email: 'done@example.com',
    locale: 'th',
  },
} satisfies Record<string, NewUser & { about: string; email: string }>;

export type Login = keyof typeof logins;
