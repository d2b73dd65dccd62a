import { IMPORT_LIMITS } from '@family-ledger/core';
import { unzipSync, type UnzipFileInfo, type Unzipped, zipSync } from 'fflate';
import { damagedFile, fileTooLarge, lockedFile, MAX_SHEET_ROWS, MEGABYTE } from './sheet';

const MAX_FILES = 2000;
const FLAGS_AT = 6;
const ENCRYPTED_FLAG = 1;
const AES_METHOD = 99;

function unzip(bytes: Buffer, filter: (file: UnzipFileInfo) => boolean): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch {
    throw damagedFile('it does not unpack');
  }
}

/** A zip's files by name. No file grows past the size that the zip declares for it. */
export function unpack(bytes: Buffer): Unzipped {
  const listed: UnzipFileInfo[] = [];
  unzip(bytes, (file) => {
    listed.push(file);
    return false;
  });
  const size = listed.reduce((sum, file) => sum + file.originalSize, 0);
  if ((bytes[FLAGS_AT] ?? 0) & ENCRYPTED_FLAG || listed.some((file) => file.compression === AES_METHOD))
    throw lockedFile();
  if (listed.length > MAX_FILES || size > IMPORT_LIMITS.unpackedMegabytes * MEGABYTE) throw fileTooLarge();
  return unzip(bytes, (file) => !file.name.endsWith('/') && !file.name.startsWith('__MACOSX'));
}

export const isWorkbook = (files: Unzipped): boolean => '[Content_Types].xml' in files || 'content.xml' in files;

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
export function repackWorkbook(files: Unzipped): Uint8Array {
  let rows = 0;
  const parts = Object.entries(files).map(([name, content]): [string, Uint8Array] => {
    const bytes = Buffer.from(content.buffer, content.byteOffset, content.length);
    rows += countRows(bytes);
    if (rows > MAX_SHEET_ROWS) throw fileTooLarge();
    return [name, name.endsWith('.xml') ? withEmojiSpelledOut(bytes) : bytes];
  });
  return zipSync(Object.fromEntries(parts), { level: 0 });
}
