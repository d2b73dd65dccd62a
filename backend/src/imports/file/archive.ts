import { zipSync } from 'fflate';
import { fileTooLarge, MAX_SHEET_ROWS } from './sheet';
import type { Unpacked } from './unpack';

export const isWorkbook = (files: Unpacked): boolean => '[Content_Types].xml' in files || 'content.xml' in files;

function countRows(xml: Buffer): number {
  let count = 0;
  for (let at = xml.indexOf('</c></row>'); at >= 0; at = xml.indexOf('</c></row>', at + 1)) count += 1;
  return count;
}

/** SheetJS cuts a character reference to 16 bits, which garbles the emoji in Money Manager's categories. */
function withEmojiSpelledOut(xml: Buffer): Buffer {
  if (!xml.includes('&#')) return xml;
  const spelled = xml.toString().replace(/&#(x[\da-f]{5}|\d{5,6});/gi, (reference, digits: string) => {
    const code = Number(digits.replace(/^x/i, '0x'));
    return code > 0xffff ? String.fromCodePoint(code) : reference;
  });
  return Buffer.from(spelled);
}

/** The workbook again, uncompressed, so that SheetJS unpacks nothing that has not been measured. */
export function repackWorkbook(files: Unpacked): Uint8Array {
  let rows = 0;
  const parts = Object.entries(files).map(([name, content]): [string, Uint8Array] => {
    const bytes = Buffer.from(content.buffer, content.byteOffset, content.length);
    rows += countRows(bytes);
    if (rows > MAX_SHEET_ROWS) throw fileTooLarge();
    return [name, name.endsWith('.xml') ? withEmojiSpelledOut(bytes) : bytes];
  });
  return zipSync(Object.fromEntries(parts), { level: 0 });
}
