import { ImportError } from '@/domain/parsing/ImportError';

export type FileFormat = 'pdf' | 'docx' | 'text';

/** The PDF standard's readers accept a header anywhere in the first kilobyte. */
const HEADER_LENGTH = 1024;
const ZIP_SIGNATURE = 'PK\u0003\u0004';
const COMPOUND_FILE_SIGNATURE = '\u00d0\u00cf\u0011\u00e0';
const IMAGE_SIGNATURE_PATTERN = /^(?:\u00ff\u00d8\u00ff|\u0089PNG|GIF8|RIFF....WEBP|....ftyp)/s;
const MARKUP_PATTERN = /^\W{0,8}(?:\\rtf|!doctype html|html[\s>]|xml version)/i;
const UTF16_BOM_PATTERN = /^(?:\u00ff\u00fe|\u00fe\u00ff)/;
/** Word saves a password-protected .docx as a compound file with a stream of this name, in UTF-16. */
const ENCRYPTED_STREAM_NAME = [...'EncryptedPackage'].flatMap((letter) => [
  letter.charCodeAt(0),
  0,
]);

function isEncryptedPackage(bytes: Uint8Array): boolean {
  // Directory entries are 128 bytes long and start with their name.
  for (let offset = 0; offset < bytes.length; offset += 128) {
    if (ENCRYPTED_STREAM_NAME.every((byte, index) => bytes[offset + index] === byte)) return true;
  }
  return false;
}

/** Decides by content, not by name. Throws `ImportError` for a format that no reader handles. */
export function detectFileFormat(bytes: Uint8Array): FileFormat {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_LENGTH));
  if (header.startsWith(ZIP_SIGNATURE)) return 'docx';
  if (header.startsWith(COMPOUND_FILE_SIGNATURE)) {
    throw new ImportError(isEncryptedPackage(bytes) ? 'passwordProtected' : 'legacyWord');
  }
  if (header.includes('%PDF-')) return 'pdf';
  if (IMAGE_SIGNATURE_PATTERN.test(header)) throw new ImportError('noText');
  const isBinary = header.includes('\u0000') && !UTF16_BOM_PATTERN.test(header);
  if (isBinary || MARKUP_PATTERN.test(header)) throw new ImportError('unsupported');
  return 'text';
}
