import type { refusals } from '../i18n/en/refusals';

export type RefusalCode = keyof typeof refusals;

/** Why a save did not happen, as data: screens put it into words and offer the way out. */
export interface Refusal {
  code: RefusalCode;
  values: Record<string, string | number | null>;
  /** The input that it is about, as a form path such as `tag` or `lines.8.tag`. */
  field?: string;
}

export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(refusal.code);
    this.refusal = refusal;
  }
}

export function refuse(code: RefusalCode, values: Refusal['values'] = {}, field?: string): never {
  throw new Refused({ code, values, field });
}

/** Runs the work for one line of a form, so that its refusals point at that line. */
export async function underField<Result>(
  path: string,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    const { code, values, field } = error.refusal;
    refuse(code, values, field ? `${path}.${field}` : path);
  }
}
