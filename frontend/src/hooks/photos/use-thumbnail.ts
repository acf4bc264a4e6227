import { useEffect, useState } from 'react';
import type { ThumbnailSource } from '@/src/application/cache/thumbnails';
import { useOnline, useSession } from '../use-session';

/** A URI for a photo's thumbnail that also works offline once it has been seen. Null while it loads. */
export function useThumbnail(photo: ThumbnailSource | null | undefined): string | null {
  const { thumbnails } = useSession();
  const online = useOnline();
  const [loaded, setLoaded] = useState<{ key: string; uri: string } | null>(null);
  const key = photo?.key;
  const thumbnailUrl = photo?.thumbnailUrl;

  useEffect(() => {
    if (key === undefined || thumbnailUrl === undefined) return;
    let isWanted = true;
    void thumbnails.uriOf({ key, thumbnailUrl }).then((uri) => isWanted && setLoaded({ key, uri }));
    return () => {
      isWanted = false;
    };
    // `online` tries a missing one again when the signal returns.
  }, [thumbnails, key, thumbnailUrl, online]);

  return loaded !== null && loaded.key === key ? loaded.uri : null;
}
