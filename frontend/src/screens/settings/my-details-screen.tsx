import { profileFields } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IdentityFields,
  type IdentityValues,
} from '../../components/profile/identity-fields';
import { PhotoPicker } from '../../components/profile/photo-picker';
import { Button } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useFieldsForm } from '../../hooks/use-fields-form';
import { useMe } from '../../hooks/use-me';
import { type ProfileEdit, useEditProfile } from '../../hooks/use-profile';
import { showToast } from '../../services/toasts';

export function MyDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, gender, photoUrl } = useMe();
  const saved: IdentityValues = { displayName, gender };
  const form = useFieldsForm(saved, profileFields);
  const [photo, setPhoto] = useState<ProfileEdit['photo']>();
  const markSaved = useDiscardGuard(
    form.formState.isDirty || photo !== undefined,
  );
  const edit = useEditProfile();
  const onDone = (): void => {
    markSaved();
    showToast(t('settings.profileSaved'));
    navigation.goBack();
  };
  const submit = form.handleSubmit((identity) =>
    edit.run({ ...identity, photo }, { onDone, onRefused: form.showRefusal }),
  );

  return (
    <Screen title={t('settings.editProfile')}>
      <PhotoPicker
        person={{
          displayName,
          photoUrl: photo === undefined ? photoUrl : photo?.uri,
        }}
        onPick={setPhoto}
        onRemove={() => setPhoto(null)}
      />
      <IdentityFields control={form.control} />
      <Button
        kind="submit"
        label={t('common.save')}
        onPress={submit}
        busy={edit.isPending}
        writes
      />
    </Screen>
  );
}
