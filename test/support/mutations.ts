import * as fc from 'fast-check';

const FRAGMENTS = [
  '',
  '<',
  '>',
  '"',
  '&',
  '<![CDATA[',
  ']]>',
  '<!--',
  '<item>',
  '</item>',
  '{',
  '}',
  '[',
  ',',
  'null',
  '-1',
  '\0',
  '__proto__',
];

/** Generates `text` with a few ranges replaced by syntax fragments. */
export function createMutationArbitrary(text) {
  const edit = fc.tuple(fc.nat(text.length), fc.nat(20), fc.constantFrom(...FRAGMENTS));
  return fc
    .array(edit, { minLength: 1, maxLength: 4 })
    .map((edits) =>
      edits.reduce(
        (result, [index, length, fragment]) => result.slice(0, index) + fragment + result.slice(index + length),
        text,
      ),
    );
}
