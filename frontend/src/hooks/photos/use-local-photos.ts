import type { Photo } from '@road-inspect/domain';
import { useEffect, useMemo, useState } from 'react';
import { logged } from '@/src/application/log';
import { photoFiles } from '@/src/services/photos/photo-files';

/** Photos that are still only on the phone, shaped like a record's, with their names as keys. A missing file is left out. */
export function useLocalPhotos(names: readonly string[]): Photo[] {
  const [opened, setOpened] = useState<Photo[]>([]);
  const nameList = names.join('\n');

  useEffect(() => {
    if (nameList === '') return;
    let isWanted = true;
    const opening = nameList.split('\n').map(async (key) => {
      const file = await photoFiles.open(key).catch(logged('open a photo', null));
      return file ? [{ key, url: file.uri, thumbnailUrl: file.uri, box: null }] : [];
    });
    void Promise.all(opening).then((photos) => isWanted && setOpened(photos.flat()));
    return () => {
      isWanted = false;
    };
  }, [nameList]);

  return useMemo(() => opened.filter(({ key }) => nameList.includes(key)), [opened, nameList]);
}
