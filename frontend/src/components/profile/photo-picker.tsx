import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HAS_SERVER } from '../../services/backend';
import type { PickedPhoto } from '../../services/photo-upload';
import { Avatar } from '../ui/avatar';
import { Button } from '../ui/button';
import { Column, Row } from '../ui/layout';

interface Props {
  person: { displayName: string; photoUrl?: string };
  onPick: (photo: PickedPhoto) => void;
  onRemove?: () => void;
}

export function PhotoPicker({
  person,
  onPick,
  onRemove,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!HAS_SERVER) return null;

  const pick = async (): Promise<void> => {
    // Cropping also makes an iPhone hand over JPEG instead of HEIC.
    const { assets } = await launchImageLibraryAsync({
      allowsEditing: true,
      aspect: [1, 1],
      quality: 0.8,
    });
    if (assets?.[0]) onPick(assets[0]);
  };
  return (
    <Column gap="none" style={{ alignItems: 'center' }}>
      <Avatar person={person} size={80} />
      <Row wrap gap="l" style={{ justifyContent: 'center', rowGap: 0 }}>
        <Button
          kind="link"
          icon="camera-outline"
          label={t(person.photoUrl ? 'signIn.changePhoto' : 'signIn.addPhoto')}
          onPress={pick}
          writes
        />
        {onRemove && person.photoUrl ? (
          <Button
            kind="dangerLink"
            label={t('settings.removePhoto')}
            onPress={onRemove}
          />
        ) : null}
      </Row>
    </Column>
  );
}
