export interface JsonLimits {
  depth: number;
  /** Objects and arrays. */
  containers: number;
  values: number;
}

const [QUOTE, BACKSLASH, COMMA, OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,[]{}');

/** Counts without parsing, since a few megabytes of brackets hold the parser for seconds. */
export function isJsonWithin(json: Uint8Array, limits: JsonLimits): boolean {
  let [depth, containers, commas] = [0, 0, 0];
  let isInText = false;
  for (let at = 0; at < json.length; at += 1) {
    const byte = json[at];
    if (byte === QUOTE) isInText = !isInText;
    else if (isInText) at += byte === BACKSLASH ? 1 : 0;
    else if (byte === COMMA) commas += 1;
    else if (byte === CLOSE_ARRAY || byte === CLOSE_OBJECT) depth -= 1;
    else if (byte === OPEN_ARRAY || byte === OPEN_OBJECT) {
      containers += 1;
      depth += 1;
      if (depth > limits.depth) return false;
    }
  }
  return containers <= limits.containers && containers + commas <= limits.values;
}
