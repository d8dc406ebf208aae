import fc from 'fast-check';

const FUZZ_OPTIONS = { seed: 1, numRuns: 1000 };

/** Runs `check` on texts that mix a parser's `tokens` with arbitrary code points. */
export function fuzzText(tokens: string[], check: (text: string) => void) {
  const token = fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...tokens) },
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const text = fc.array(token, { maxLength: 12 }).map((parts) => parts.join(''));
  fc.assert(fc.property(text, check), FUZZ_OPTIONS);
}
