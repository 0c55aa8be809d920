/** The end of the chunk that begins at `start`. A chunk is the text between two spaces. */
export function findChunkEnd(text: string, start: number): number {
  const spaceIndex = text.indexOf(' ', start);
  return spaceIndex < 0 ? text.length : spaceIndex;
}
