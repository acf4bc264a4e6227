import { LIMITS } from '@road-inspect/domain';
import { unzipSync } from 'fflate';
import { messageOf, refusal, sizeRefusal, someOf } from '../faults';

/** `what` names the format, as in "workbook". */
export function damageRefusal(what: string, error: unknown): Error {
  return refusal(`The ${what} is damaged (${messageOf(error)}).`);
}

export function unlessDamaged<Result>(what: string, read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw damageRefusal(what, error);
  }
}

/** The names in a zip that match. Those must together be within the size limit, unpacked. */
export function listZip(what: string, zip: Uint8Array, wanted: RegExp): string[] {
  const names: string[] = [];
  let unpackedBytes = 0;
  unlessDamaged(what, () =>
    unzipSync(zip, {
      filter({ name, originalSize }) {
        if (!wanted.test(name) || name.includes('__MACOSX')) return false;
        names.push(name);
        unpackedBytes += originalSize;
        return false;
      },
    }),
  );
  if (unpackedBytes > LIMITS.importBytes) throw sizeRefusal();
  return names;
}

export function unzip(what: string, zip: Uint8Array, names: string[]): [string, Uint8Array][] {
  return Object.entries(
    unlessDamaged(what, () => unzipSync(zip, { filter: ({ name }) => names.includes(name) })),
  );
}

/** The sheet or layer that `--layer` names, or else the only one that is `likely` to hold the records. */
export function chooseLayer<Layer extends { name: string }>(
  layers: Layer[],
  wanted: string | undefined,
  likely: Layer[] = layers,
): Layer {
  const names = (some: Layer[]): string => someOf(some.map(({ name }) => name));
  const [chosen, other] =
    wanted === undefined
      ? likely
      : layers.filter(({ name }) => name.trim().toLowerCase() === wanted.trim().toLowerCase());
  if (layers.length === 0) throw refusal('The file is empty.');
  if (!chosen) throw refusal(`--layer ${wanted} names none of the file's: ${names(layers)}.`);
  if (other && wanted === undefined)
    throw refusal(
      `The file has several sheets or layers: ${names(likely)}. Choose one with --layer NAME.`,
    );
  return chosen;
}
