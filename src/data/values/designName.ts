export const MAX_NAME_LENGTH = 60;

/** Line breaks and other control characters become spaces, so that a name cannot start a line of its own. */
export const oneLine = (text: string): string => text.replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ').trim();

/** Counts an emoji outside the basic plane as one character. */
export function nameProblem(name: string): 'empty' | 'tooLong' | undefined {
  const { length } = [...oneLine(name)];
  if (length === 0) return 'empty';
  return length > MAX_NAME_LENGTH ? 'tooLong' : undefined;
}
