export interface Plural {
  one: string;
  other: string;
}

/** The same keys as an English section. Thai has no plural forms. */
export type Thai<English> = {
  [K in keyof English]: English[K] extends string | Plural ? string : Thai<English[K]>;
};
