import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ThumbnailSource } from '@/src/application/cache/thumbnails';
import { useThumbnail } from '@/src/hooks/photos/use-thumbnail';
import { radii, useTheme } from '@/src/theme';
import { Icon } from './Icon';

interface ThumbnailProps {
  photo: ThumbnailSource | null | undefined;
  size?: number;
  style?: StyleProp<ViewStyle>;
  /** Badges laid over the picture. */
  children?: ReactNode;
  testID?: string;
}

/** A small square photo that stays on the phone once seen. Decoration: the row around it has the label. */
export function Thumbnail({
  photo,
  size = 64,
  style,
  children,
  testID,
}: ThumbnailProps): ReactNode {
  const uri = useThumbnail(photo);
  const { raised } = useTheme();
  return (
    <View
      testID={testID}
      style={[styles.frame, { width: size, height: size, backgroundColor: raised }, style]}
    >
      <Icon name={photo ? 'image' : 'camera-off'} tone="muted" size={18} />
      {uri !== null && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          recyclingKey={photo?.key}
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm + 2,
    overflow: 'hidden',
  },
});
