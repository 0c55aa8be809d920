export function decodeBase64(base64: string): Uint8Array {
  const characters = atob(base64);
  // An indexed loop, because iterating a font-sized string is slow in Hermes.
  const bytes = new Uint8Array(characters.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = characters.charCodeAt(index);
  return bytes;
}
