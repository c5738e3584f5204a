import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/use-format';
import { useUnreadNotices } from '../../hooks/use-inbox';
import { themedStyles } from '../../styles/theme';
import { RADIUS, SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';

const MOST_SHOWN = 9;

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const count = useUnreadNotices().length;
  return (
    <View>
      <IconButton
        icon={count ? 'notifications' : 'notifications-outline'}
        name={
          count ? t('notices.inboxWithUnread', { count }) : t('notices.inbox')
        }
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText
            variant="caption"
            bold
            centred
            allowFontScaling={false}
            colour="onAccent"
          >
            {format.number(count > MOST_SHOWN ? `${MOST_SHOWN}+` : count)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  badge: {
    position: 'absolute',
    top: 2,
    end: 2,
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colours.danger,
    pointerEvents: 'none',
  },
}));
