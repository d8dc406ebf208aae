/** The codes that the server also returns, then those of typed text, which only the app sees. */
export type FieldErrorCode =
  | 'required'
  | 'invalid'
  | 'negative'
  | 'too_large'
  | 'too_long'
  | 'too_many'
  | 'end_before_start'
  | 'unknown_option'
  | 'unknown_field'
  | 'ambiguous'
  | 'too_many_decimals';

/** The code of each invalid input, by a path such as `dates`, `items.0.amount` or `fields.2.label`. */
export type FieldErrors = Partial<Record<string, FieldErrorCode>>;

/** Drops the paths without a code. */
export function collectErrors(entries: [string, FieldErrorCode | undefined][]): FieldErrors {
  return Object.fromEntries(entries.filter(([, code]) => code !== undefined));
}

/** Returns the errors at `path` and below it, by the rest of their path. The error of `path` itself is under ''. */
export function selectErrorsAt(errors: FieldErrors, path: string): FieldErrors {
  return Object.fromEntries(
    Object.entries(errors)
      .filter(([errorPath]) => errorPath === path || errorPath.startsWith(`${path}.`))
      .map(([errorPath, code]) => [errorPath.slice(path.length + 1), code]),
  );
}

export function hasErrors(errors: FieldErrors): boolean {
  return Object.keys(errors).length > 0;
}
