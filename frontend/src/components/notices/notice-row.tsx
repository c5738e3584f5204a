import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Wording } from '../../services/notices/wording';
import { type ColourName, SPACE } from '../../styles/tokens';
import { AppText } from '../ui/app-text';
import { Icon, type IconName } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';
import { Tappable } from '../ui/tappable';

interface Props {
  icon: IconName;
  colour: ColourName;
  wording: Wording;
  onPress: () => void;
  onDismiss?: () => void;
  children?: ReactNode;
}

/** A notice or a reminder, laid out like the notification that it stands for. */
export function NoticeRow({
  icon,
  colour,
  wording,
  onPress,
  onDismiss,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="none" style={styles.frame}>
      <Tappable onPress={onPress} style={styles.row}>
        <Icon name={icon} size={24} colour={colour} />
        <Column grow gap="xs">
          <Column gap="none">
            <AppText bold colour="heading">
              {wording.title}
            </AppText>
            {wording.lines.map((line) => (
              <AppText key={line} variant="meta">
                {line}
              </AppText>
            ))}
          </Column>
          {children}
        </Column>
      </Tappable>
      {onDismiss && (
        <View style={styles.corner}>
          <IconButton
            writes
            icon="close"
            name={t('common.dismiss')}
            onPress={onDismiss}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'flex-start' },
  corner: { marginTop: -SPACE.s, marginEnd: -SPACE.s },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.s,
  },
});
