import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoSource } from '../../hooks/use-photo-source';
import { themedStyles } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { AppText } from './app-text';
import { Icon } from './icon';

interface Props {
  person: { displayName: string; photoUrl?: string };
  size?: number;
}

export function Avatar({ person, size = 44 }: Props): ReactElement {
  const styles = useStyles();
  const photo = usePhotoSource(person.photoUrl);
  const initial = person.displayName.match(/\p{L}/u)?.[0].toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {initial ? (
        <AppText
          bold
          centred
          allowFontScaling={false}
          style={{ fontSize: size * 0.42 }}
        >
          {initial}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} colour="text" />
      )}
      {photo && (
        <Image
          source={photo}
          alt=""
          recyclingKey={person.photoUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    backgroundColor: colours.sky,
  },
}));
