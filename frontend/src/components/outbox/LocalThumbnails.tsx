import type { ReactNode } from 'react';
import { useLocalPhotos } from '@/src/hooks/photos/use-local-photos';
import { Row, Thumbnail } from '../ui';

interface LocalThumbnailsProps {
  names: readonly string[];
  markOf?: (name: string) => ReactNode;
}

export function LocalThumbnails({ names, markOf }: LocalThumbnailsProps): ReactNode {
  const photos = useLocalPhotos(names);
  if (names.length === 0) return null;
  return (
    <Row wrap gap={6}>
      {names.map((name) => (
        <Thumbnail
          key={name}
          photo={photos.find(({ key }) => key === name)}
          size={56}
          testID="local-thumbnail"
        >
          {markOf?.(name)}
        </Thumbnail>
      ))}
    </Row>
  );
}
