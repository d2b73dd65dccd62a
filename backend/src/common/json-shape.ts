const byteOf = (character: string) => character.charCodeAt(0);
const QUOTE = byteOf('"');
const BACKSLASH = byteOf('\\');
const COMMA = byteOf(',');
const OPEN_LIST = byteOf('[');
const CLOSE_LIST = byteOf(']');
const OPEN_OBJECT = byteOf('{');
const CLOSE_OBJECT = byteOf('}');

export interface JsonLimits {
  depth: number;
  /** Objects and lists. */
  containers: number;
  values: number;
}

/** The first limit that UTF-8 JSON passes, found without the time and memory that parsing it would take. */
export function passedLimit(bytes: Uint8Array, limits: JsonLimits): keyof JsonLimits | undefined {
  let depth = 0;
  let containers = 0;
  let values = 0;
  let inString = false;
  for (let place = 0; place < bytes.length; place++) {
    const byte = bytes[place];
    if (inString) {
      if (byte === BACKSLASH) place++;
      else if (byte === QUOTE) inString = false;
    } else if (byte === QUOTE) inString = true;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if (byte === COMMA && ++values > limits.values) return 'values';
    else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (++depth > limits.depth) return 'depth';
      if (++containers > limits.containers) return 'containers';
    }
  }
  return undefined;
}
