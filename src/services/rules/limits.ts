const MEBIBYTE = 1024 * 1024;

/** The server's limits. Lengths are in Unicode scalar values: see `countCharacters`. */
export const LIMITS = {
  titleLength: 120,
  descriptionLength: 4000,
  noteLength: 500,
  rejectReasonLength: 500,
  pdfBytes: 50 * MEBIBYTE,
  importBytes: 32 * MEBIBYTE,
  followedMunicipalityCount: 5,
} as const;

/** Counts Unicode scalar values, as the server does. `text.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
