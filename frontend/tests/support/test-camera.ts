// The phone's camera, image library and disk, as far as the app's own photo code uses them. Android's
// failures follow ImagePickerModule.kt and expo-modules-core's AppContextActivityResultRegistry.kt.
import { Platform } from 'react-native';
import { encode } from 'upng-js';

export interface Picture {
  width: number;
  height: number;
  content: number[] | Uint8Array;
  exif?: object;
  /** Of every pixel, where the picture is no JPEG. */
  rgba?: number[];
  writtenAt?: number;
}

const WHOLE_JPEG = [0xff, 0xd8, 0xff, 0xda, 0, 2, 7, 7, 0xff, 0xd9];
export const GOOD_PICTURE: Picture = { width: 4032, height: 3024, content: WHOLE_JPEG };
const NO_PICTURE: Picture = { width: 0, height: 0, content: [] };
/** About where a phone runs out of memory for one bitmap. */
const MOST_PIXELS_DECODED = 50e6;

let lastFile = 0;

function cached(picture: Picture, folder: string) {
  const uri = `file:///cache/${folder}/${++lastFile}.jpg`;
  camera.files.set(uri, { ...picture, writtenAt: Date.now() });
  return uri;
}

function decoded(picture: Picture) {
  if (picture.width * picture.height > MOST_PIXELS_DECODED) throw new Error('OutOfMemoryError');
  return { ...picture, release: () => undefined };
}

/** What goes with the app's process. */
function freshProcess() {
  return {
    isPickerOpen: false,
    /** After Android has made the activity anew for a change of settings. */
    areLaunchersDead: false,
    /** The app's own picker service, which Jest would otherwise keep across a kill. */
    service: null as object | null,
  };
}

function freshState() {
  return {
    ...freshProcess(),
    isAllowed: true,
    /** What the camera or library gives next, where not one good picture. `never` leaves it open. */
    next: null as Picture[] | 'never' | null,
    /** The file that Android's camera was told to write to. */
    target: '',
    isDecodingStuck: false,
    isDiskFull: false,
    files: new Map<string, Picture>(),
    documents: 'file:///container-1/documents',
  };
}

export const camera = {
  ...freshState(),
  async open(source: 'camera' | 'library', { selectionLimit = 1, exif = false }) {
    if (camera.isPickerOpen) return { canceled: true, assets: null };
    if (camera.areLaunchersDead)
      throw new Error('Attempting to launch an unregistered ActivityResultLauncher with contract');
    const pictures = camera.next ?? [GOOD_PICTURE];
    camera.next = null;
    if (pictures === 'never') {
      camera.isPickerOpen = Platform.OS === 'android';
      if (source === 'camera' && camera.isPickerOpen)
        camera.target = cached(NO_PICTURE, 'ImagePicker');
      return new Promise(() => undefined);
    }
    const assets = pictures.slice(0, selectionLimit).map((picture) => ({
      uri: cached(picture, 'ImagePicker'),
      exif: exif ? picture.exif : null,
    }));
    return { canceled: false, assets };
  },
  /** The user takes a photo with a camera whose answer never reaches the app. Only Android's is a file by then. */
  shootUnanswered() {
    if (camera.target) camera.files.set(camera.target, { ...GOOD_PICTURE, writtenAt: Date.now() });
  },
  endProcess: () => void Object.assign(camera, freshProcess()),
  /** expo-image's loader, which shrinks as it decodes. */
  async load(uri: string, { maxWidth, maxHeight }: { maxWidth: number; maxHeight: number }) {
    if (camera.isDecodingStuck) await new Promise(() => undefined);
    const picture = camera.files.get(uri)!;
    const scale = Math.min(1, maxWidth / picture.width, maxHeight / picture.height);
    return decoded({ ...picture, width: picture.width * scale, height: picture.height * scale });
  },
  manipulate(source: string | Picture) {
    let picture = typeof source === 'string' ? camera.files.get(source)! : source;
    async function saveAsync({ format }: { format: string }) {
      if (camera.isDiskFull) throw new Error('No space left on device');
      const png = () => encode([Uint8Array.from(picture.rgba!).buffer], 1, 1, 0);
      const content = format === 'png' ? new Uint8Array(png()) : picture.content;
      return { uri: cached({ ...picture, content }, 'ImageManipulator') };
    }
    const context = {
      release: () => undefined,
      resize(size: { width: number; height: number }) {
        picture = { ...decoded(picture), ...size };
        return context;
      },
      renderAsync: async () => ({ ...decoded(picture), saveAsync }),
    };
    return context;
  },
  /** The addresses of the files among the documents. */
  kept: () => [...camera.files.keys()].filter((uri) => uri.startsWith(camera.documents)),
  /** As iOS does on an update: the documents get a new path, and the caches are emptied. */
  moveDocumentsAndPurgeCaches() {
    const moved = 'file:///container-2/documents';
    camera.files = new Map(
      camera.kept().map((uri) => [uri.replace(camera.documents, moved), camera.files.get(uri)!]),
    );
    camera.documents = moved;
  },
};

export function resetCamera() {
  Object.assign(camera, freshState());
}

class Entry {
  readonly uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

class File extends Entry {
  get exists() {
    return camera.files.has(this.uri);
  }
  get size() {
    return camera.files.get(this.uri)?.content.length ?? 0;
  }
  get lastModified() {
    return camera.files.get(this.uri)?.writtenAt ?? null;
  }
  write = (content: Uint8Array) => void camera.files.set(this.uri, { ...NO_PICTURE, content });
  bytes = async () => Uint8Array.from(camera.files.get(this.uri)!.content);
  delete = () => void camera.files.delete(this.uri);
  copy = async (destination: File) =>
    void camera.files.set(destination.uri, camera.files.get(this.uri)!);
  async move(destination: File) {
    await this.copy(destination);
    this.delete();
  }
}

class Directory extends Entry {
  readonly exists = true;
  create = () => undefined;
  list = () =>
    [...camera.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
}

export const fileSystem = {
  File,
  Directory,
  Paths: {
    cache: new Directory('file:///cache'),
    get document() {
      return new Directory(camera.documents);
    },
  },
};
