import { phoneField, text } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/form/text-field';
import { LANGUAGE_NAMES } from '../../components/profile/language-field';
import { PendingInviteBanner } from '../../components/trust/pending-invite';
import { AppText } from '../../components/ui/app-text';
import { BrandDisc } from '../../components/ui/brand-disc';
import { Button } from '../../components/ui/button';
import { Column, Row } from '../../components/ui/layout';
import { Screen } from '../../components/ui/screen';
import { useFieldsForm } from '../../hooks/use-fields-form';
import { useWrite } from '../../hooks/use-write';
import { HAS_SERVER } from '../../services/backend';
import { switchLanguage } from '../../services/language-service';
import { requestCode } from '../../services/sign-in-service';
import { useLanguage, useSettings } from '../../stores/settings.store';
import { SPACE } from '../../styles/tokens';

// The stand-in takes any number.
const PHONE = HAS_SERVER ? phoneField : text(20);

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const otherLanguage = useLanguage() === 'ar' ? 'en' : 'ar';
  const form = useFieldsForm({ phone: '' }, { phone: PHONE });
  const sendCode = useWrite(requestCode);
  const submit = form.handleSubmit(({ phone }) =>
    sendCode.run(phone, {
      onDone: () => navigation.navigate('EnterCode', { phone }),
      onRefused: form.showRefusal,
    }),
  );

  return (
    <Screen>
      <Row style={styles.top}>
        <Button
          kind="link"
          icon="language"
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => {
            form.clearErrors();
            useSettings.setState({ isLanguagePicked: true });
            void switchLanguage(otherLanguage);
          }}
        />
      </Row>
      <Column style={styles.hero}>
        <BrandDisc size={110} />
        <AppText role="heading" variant="display" centred>
          {t('common.appName')}
        </AppText>
        <AppText centred colour="textSecondary">
          {t('signIn.tagline')}
        </AppText>
      </Column>
      <PendingInviteBanner />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('signIn.phone')}
        hint={t('signIn.phoneHint')}
        placeholder="010 1234 5678"
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
        ltr
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t('signIn.sendCode')}
        onPress={submit}
        busy={sendCode.isPending}
        writes
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'flex-end' },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.l,
  },
});
