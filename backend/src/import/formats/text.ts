import { TextDecoder } from 'node:util';
import { refusal } from '../faults';

export function encodingRefusal(encoding: string): Error {
  return refusal(
    `The file's text is not ${encoding}. Name its encoding with --encoding, such as windows-1252 (Western), windows-1253 (Greek), windows-1251 (Cyrillic) or utf-16le.`,
  );
}

export function decoderFor(encoding: string): TextDecoder {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch {
    throw refusal(
      `"${encoding}" is not a known encoding. Give one such as --encoding windows-1252.`,
    );
  }
}

export function decodeText(bytes: Uint8Array, encoding = 'UTF-8'): string {
  const decoder = decoderFor(encoding);
  try {
    // Without `stream`, Node 20 reads windows-1252 as Latin-1, which loses € and curly quotes.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw encodingRefusal(encoding);
  }
}
