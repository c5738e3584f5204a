import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../hooks/use-me';
import { HAS_SERVER } from '../../services/backend';
import { useSettings } from '../../stores/settings.store';
import { SwitchField } from '../form/switch-field';

interface Props {
  value: boolean;
  onChange: (alert: boolean) => void;
  disabled?: boolean;
}

/** A driver sees it only to turn it off. */
export function AlertSwitch(props: Props): ReactElement | null {
  const { t } = useTranslation();
  const { circlesOnly } = useMe();
  const isDriver = useSettings((settings) => settings.role === 'driver');
  const [wasOn] = useState(props.value);
  if (!HAS_SERVER || (isDriver && !wasOn)) return null;
  return (
    <SwitchField
      {...props}
      label={t('places.route.alert')}
      hint={t(`places.route.${circlesOnly ? 'circlesAlertHint' : 'alertHint'}`)}
    />
  );
}
