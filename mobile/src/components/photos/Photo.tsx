import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { usePhotoUri } from './photo-library';

interface PhotoProps {
  hash: string | null;
  /** Its size, such as `h-14 w-14`. */
  className?: string;
  /** Shows all of it instead of filling the box. */
  whole?: boolean;
  /** Shown without a photo, and until it has been downloaded. */
  icon?: IconName;
}

export function Photo({ hash, className = '', whole, icon = 'box' }: PhotoProps) {
  const uri = usePhotoUri(hash);
  return (
    <View aria-hidden className={`items-center justify-center overflow-hidden bg-muted ${className}`}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={hash}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit={whole ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} tone="subtle" />
      )}
    </View>
  );
}
