import { profileFields } from '@carpool/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IdentityFields,
  type IdentityValues,
} from '../../components/profile/identity-fields';
import { LanguageField } from '../../components/profile/language-field';
import { PhotoPicker } from '../../components/profile/photo-picker';
import { Button } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { useFieldsForm } from '../../hooks/use-fields-form';
import { useFinishSignUp } from '../../hooks/use-finish-sign-up';
import type { PickedPhoto } from '../../services/photo-upload';
import { signOut } from '../../services/sign-in-service';
import { useLanguage } from '../../stores/settings.store';

const BLANK: IdentityValues = { displayName: '', gender: null };

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useFieldsForm(BLANK, profileFields);
  // Applied on saving: a phone reloads to change direction, which would empty the form.
  const [language, setLanguage] = useState(useLanguage());
  const [photo, setPhoto] = useState<PickedPhoto>();
  const finish = useFinishSignUp();
  const submit = form.handleSubmit((identity) =>
    finish.run(
      { profile: { ...identity, language }, photo },
      { onRefused: form.showRefusal },
    ),
  );

  return (
    <Screen title={t('signIn.profileTitle')}>
      <PhotoPicker
        person={{ displayName: '', photoUrl: photo?.uri }}
        onPick={setPhoto}
      />
      <IdentityFields control={form.control} />
      <LanguageField value={language} onChange={setLanguage} />
      <Button
        kind="submit"
        label={t('signIn.saveProfile')}
        onPress={submit}
        busy={finish.isPending}
        writes
      />
      <Button kind="link" label={t('signIn.otherNumber')} onPress={signOut} />
    </Screen>
  );
}
