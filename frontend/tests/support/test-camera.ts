// The phone's camera, image library and disk, as far as the app's own photo code uses them.

export interface Picture {
  width: number;
  height: number;
  content: number[];
}

const WHOLE_JPEG = [0xff, 0xd8, 0xff, 0xda, 0, 2, 7, 7, 0xff, 0xd9];
export const GOOD_PICTURE: Picture = { width: 4032, height: 3024, content: WHOLE_JPEG };

let lastFile = 0;

function cached(picture: Picture) {
  const uri = `file:///cache/${++lastFile}.jpg`;
  camera.files.set(uri, picture);
  return uri;
}

const resultOf = (pictures: Picture[]) => ({
  canceled: false,
  assets: pictures.map((picture) => ({ uri: cached(picture) })),
});

function freshState() {
  return {
    isAllowed: true,
    /** What the camera or library gives next, where not one good picture. `never` leaves it open. */
    next: null as Picture[] | 'never' | null,
    /** What Android holds for an app that it killed. */
    pending: null as Picture | null,
    files: new Map<string, Picture>(),
    documents: 'file:///container-1/documents',
  };
}

export const camera = {
  ...freshState(),
  open(limit: number) {
    const pictures = camera.next ?? [GOOD_PICTURE];
    camera.next = null;
    return pictures === 'never'
      ? new Promise(() => undefined)
      : Promise.resolve(resultOf(pictures.slice(0, limit)));
  },
  takePending() {
    const { pending } = camera;
    camera.pending = null;
    return pending && resultOf([pending]);
  },
  manipulate(source: string | Picture) {
    let picture = typeof source === 'string' ? camera.files.get(source)! : source;
    const context = {
      release: () => undefined,
      resize({ width, height }: { width?: number; height?: number }) {
        const scale = width ? width / picture.width : height! / picture.height;
        picture = { ...picture, width: picture.width * scale, height: picture.height * scale };
        return context;
      },
      renderAsync: async () => ({
        ...picture,
        release: () => undefined,
        saveAsync: async () => ({ uri: cached(picture) }),
      }),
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
