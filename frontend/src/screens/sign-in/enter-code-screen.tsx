import { formatPhone, signInCodeField } from '@carpool/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/text-field';
import { AppText } from '../../components/ui/app-text';
import { Button } from '../../components/ui/button';
import { Screen } from '../../components/ui/screen';
import { useFieldsForm } from '../../hooks/use-fields-form';
import { useWrite } from '../../hooks/use-write';
import { requestCode, signIn } from '../../services/sign-in-service';
import { showToast } from '../../services/toasts';
import type { ScreenProps } from '../../utils/routes';

export function EnterCodeScreen({
  route,
}: ScreenProps<'EnterCode'>): ReactElement {
  const { t } = useTranslation();
  const { phone } = route.params;
  const form = useFieldsForm({ code: '' }, { code: signInCodeField });
  const verify = useWrite(signIn);
  const resend = useWrite(requestCode);
  const submit = form.handleSubmit(({ code }) =>
    verify.run({ phone, code }, { onRefused: form.showRefusal }),
  );

  return (
    <Screen title={t('signIn.codeTitle')}>
      <AppText>{t('signIn.codeSent', { phone: formatPhone(phone) })}</AppText>
      <FormTextField
        control={form.control}
        name="code"
        label={t('signIn.code')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        ltr
        onChangeText={(typed) => signInCodeField.parse(typed).value && submit()}
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t('signIn.verify')}
        onPress={submit}
        busy={verify.isPending}
        writes
      />
      <Button
        kind="link"
        label={t('signIn.resend')}
        onPress={() =>
          resend.run(phone, { onDone: () => showToast(t('signIn.resent')) })
        }
        busy={resend.isPending}
        writes
      />
    </Screen>
  );
}
