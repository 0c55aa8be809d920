import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';

import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
import isUtf8 from 'isutf8';

const ENCODINGS_BY_BOM: Record<string, string> = { '255,254': 'utf-16le', '254,255': 'utf-16be' };

/** Decodes UTF-8, UTF-16 with a byte order mark, and Windows-1252. Hermes decodes only UTF-8 itself. */
export function decodeText(bytes: Uint8Array): string {
  const encoding =
    ENCODINGS_BY_BOM[bytes.subarray(0, 2).join()] ?? (isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  return new TextDecoder(encoding).decode(bytes);
}
