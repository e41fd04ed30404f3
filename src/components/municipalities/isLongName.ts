const MAX_SINGLE_LINE_LENGTH = 24;

/** True for a municipality name that wraps in a header, whatever the screen's width. */
export function isLongName(name: string): boolean {
  return name.length > MAX_SINGLE_LINE_LENGTH;
}
