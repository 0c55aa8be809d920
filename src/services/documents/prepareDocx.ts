import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { ImportError, MAX_EXPANDED_DOCX_SIZE } from '@/domain/parsing/ImportError';

const DOCUMENT_PATH_PATTERN = /^word\/document\d*\.xml$/;
const PART_PATH_PATTERN = /^word\/(header|footer)\d*\.xml$/;

/** Unpacks the XML parts. Pictures and fonts are never inflated. */
function unpackXmlParts(bytes: Uint8Array): Record<string, Uint8Array> {
  let expandedSize = 0;
  const listParts = (isUnpacked: (name: string) => boolean): Record<string, Uint8Array> =>
    unzipSync(bytes, {
      filter: ({ name, originalSize }) => {
        expandedSize += originalSize;
        return isUnpacked(name);
      },
    });
  listParts(() => false);
  if (expandedSize > MAX_EXPANDED_DOCX_SIZE) throw new ImportError('expandsTooLarge');
  return listParts((name) => /\.(?:xml|rels)$/.test(name));
}

/** Wraps the content of a header or footer so that it is valid inside the body. */
function convertPartToBodyXml(xml: string): string {
  return xml
    .replace(/^[^<]*<\?xml[^>]*>/, '')
    .replace(/<w:(?:hdr|ftr)\b/, '<w:customXml')
    .replace(/<\/w:(?:hdr|ftr)>/, '</w:customXml>')
    .replace(/ r:id="[^"]*"/g, '');
}

/** mammoth reads a text box only in its legacy form, which not every writer adds. */
function convertDrawingTextBoxes(xml: string): string {
  if (xml.includes('<v:textbox')) return xml;
  return xml
    .replace(/<\/?mc:(?:AlternateContent|Choice|Fallback)\b[^>]*>/g, '')
    .split('</w:drawing>')
    .map((chunk) => {
      const [start, end] = [chunk.indexOf('<w:txbxContent'), chunk.lastIndexOf('</w:txbxContent>')];
      const drawingStart = chunk.indexOf('<w:drawing');
      if (drawingStart < 0) return chunk;
      const boxes = chunk
        .slice(start, end)
        .split('</w:txbxContent>')
        .map((box) => `${box.slice(box.indexOf('<w:txbxContent'))}</w:txbxContent>`);
      return (
        chunk.slice(0, drawingStart) +
        (start < 0 || end < 0 ? '' : `<w:pict>${boxes.join('')}</w:pict>`)
      );
    })
    .join('');
}

/**
 * Repacks a DOCX for mammoth, which skips page headers and footers. Resumes often keep the contact
 * details there, so the headers go to the start of the body and the footers to its end.
 */
export function prepareDocx(bytes: Uint8Array): Uint8Array {
  const parts = unpackXmlParts(bytes);
  const [documentPath, documentBytes] =
    Object.entries(parts).find(([path]) => DOCUMENT_PATH_PATTERN.test(path)) ?? [];
  if (!documentPath || !documentBytes) throw new ImportError('unsupported');

  const readParts = (kind: 'header' | 'footer'): string => {
    const xmlByText = new Map<string, string>();
    for (const [path, partBytes] of Object.entries(parts)) {
      if (PART_PATH_PATTERN.exec(path)?.[1] !== kind) continue;
      const xml = convertPartToBodyXml(strFromU8(partBytes));
      xmlByText.set(xml.replace(/<[^<>]*>/g, ''), xml);
    }
    return [...xmlByText.values()].map(convertDrawingTextBoxes).join('');
  };
  const documentXml = convertDrawingTextBoxes(strFromU8(documentBytes))
    .replace('<w:body>', (tag) => tag + readParts('header'))
    .replace('</w:body>', (tag) => readParts('footer') + tag)
    // mammoth drops positional tabs, which Word's templates use before dates.
    .replace(/<w:ptab\b[^>]*>/g, '<w:tab/>');
  return zipSync({ ...parts, [documentPath]: strToU8(documentXml) }, { level: 0 });
}
