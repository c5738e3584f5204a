import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/app-text';
import { Icon } from '../../components/ui/icon';
import { Row } from '../../components/ui/layout';
import { Tappable } from '../../components/ui/tappable';
import { useMe } from '../../hooks/use-me';
import { about } from '../../services/i18n';
import { useSettings } from '../../stores/settings.store';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SPACE } from '../../styles/tokens';

const ROLES = [
  { role: 'passenger', icon: 'walk' },
  { role: 'driver', icon: 'car-sport' },
] as const;

export function RoleSwitch(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const current = useSettings((settings) => settings.role);
  const me = useMe();
  return (
    <Row
      wrap
      gap="none"
      role="radiogroup"
      aria-label={t('home.role')}
      style={styles.track}
    >
      {ROLES.map(({ role, icon }) => (
        <Tappable
          key={role}
          role="radio"
          aria-checked={role === current}
          onPress={() => useSettings.setState({ role })}
          style={[styles.option, role === current && styles.chosen]}
        >
          <Icon name={icon} colour={role === current ? 'onAccent' : 'text'} />
          <AppText
            bold={role === current}
            colour={role === current ? 'onAccent' : 'text'}
          >
            {t(`home.${role}`, about(me))}
          </AppText>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { borderRadius: RADIUS.box, backgroundColor: colours.field },
  option: {
    flexGrow: 1,
    minWidth: '49%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.box,
  },
  chosen: { backgroundColor: colours.primary },
}));
