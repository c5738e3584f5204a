import { THEMES } from '@carpool/common';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/choice-field';
import { SwitchField } from '../../components/form/switch-field';
import { MapCredits } from '../../components/map/map-credits';
import { DeviceSettings } from '../../components/notices/device-settings';
import { CirclesOnlySwitch } from '../../components/profile/circles-only-switch';
import { LanguageField } from '../../components/profile/language-field';
import { ProfileHeader } from '../../components/profile/profile-header';
import { AppText } from '../../components/ui/app-text';
import { Button } from '../../components/ui/button';
import { Card } from '../../components/ui/card';
import { Column } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/link-row';
import { Screen } from '../../components/ui/screen';
import { Sheet } from '../../components/ui/sheet';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useMe } from '../../hooks/use-me';
import { useEditProfile } from '../../hooks/use-profile';
import { HAS_SERVER } from '../../services/backend';
import { switchLanguage } from '../../services/language-service';
import { useSettings } from '../../stores/settings.store';
import { AccountRows } from './account-rows';

function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <Card>
        <Column gap="m">{children}</Column>
      </Card>
    </Column>
  );
}

function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Card>
      <LinkRow
        icon="car-outline"
        label={t('settings.vehicles')}
        onPress={() => navigate('Vehicles')}
      />
      <LinkRow
        icon="bookmark-outline"
        label={t('settings.saved')}
        onPress={() => navigate('SavedPage')}
      />
      {HAS_SERVER && (
        <>
          <LinkRow
            icon="people-outline"
            label={t('trust.circles.title')}
            onPress={() => navigate('Circles')}
          />
          <LinkRow
            icon="shield-checkmark-outline"
            label={t('trust.peopleTitle')}
            onPress={() => navigate('TrustedAndBlocked')}
          />
        </>
      )}
    </Card>
  );
}

function DisplayChoices(): ReactElement {
  const { t } = useTranslation();
  const { language, theme } = useSettings();
  return (
    <>
      <LanguageField value={language} onChange={switchLanguage} />
      <ChoiceField
        label={t('settings.theme')}
        options={THEMES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={theme}
        onChange={(chosen) => useSettings.setState({ theme: chosen })}
      />
    </>
  );
}

function PhoneSharing(): ReactElement {
  const { t } = useTranslation();
  const edit = useEditProfile();
  return (
    <SwitchField
      label={t('settings.sharePhone')}
      hint={t('settings.sharePhoneHint')}
      value={useMe().sharePhone}
      onChange={(sharePhone) => edit.run({ sharePhone })}
      disabled={useIsOffline()}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [showsCredits, setShowsCredits] = useState(false);
  return (
    <Screen title={t('common.tabs.Settings')}>
      <Card>
        <ProfileHeader person={useMe()} />
        <Button
          kind="submit"
          label={t('settings.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      <Shortcuts />
      <Section title={t('settings.sections.display')}>
        <DisplayChoices />
      </Section>
      <Section title={t('settings.sections.privacy')}>
        <CirclesOnlySwitch />
        <PhoneSharing />
        <DeviceSettings />
      </Section>
      <Section title={t('settings.sections.account')}>
        <AccountRows />
      </Section>
      <Button
        kind="link"
        label={t('map.dataTitle')}
        onPress={() => setShowsCredits(true)}
      />
      <Sheet
        isOpen={showsCredits}
        onClose={() => setShowsCredits(false)}
        title={t('map.dataTitle')}
      >
        <MapCredits />
      </Sheet>
    </Screen>
  );
}
