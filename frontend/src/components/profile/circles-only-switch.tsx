import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCircles } from '../../hooks/use-circles';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useMe } from '../../hooks/use-me';
import { useEditProfile } from '../../hooks/use-profile';
import { SwitchField } from '../form/switch-field';

/** For someone in a circle. It stays while it is on, so that one who left their last can turn it off. */
export function CirclesOnlySwitch(): ReactElement | null {
  const { t } = useTranslation();
  const { circlesOnly } = useMe();
  const circleCount = useCircles().data?.length;
  const isOffline = useIsOffline();
  const edit = useEditProfile();
  if (!circleCount && !circlesOnly) return null;
  return (
    <SwitchField
      label={t('settings.circlesOnly.label')}
      hint={t(
        `settings.circlesOnly.${circleCount === 0 ? 'noCircle' : 'hint'}`,
      )}
      value={circlesOnly}
      onChange={(isOn) => edit.run({ circlesOnly: isOn })}
      disabled={isOffline}
    />
  );
}
