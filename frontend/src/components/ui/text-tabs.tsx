import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LARGE_TEXT } from '../../styles/text-size';
import { themedStyles } from '../../styles/theme';
import { SPACE } from '../../styles/tokens';
import { AppText } from './app-text';
import { Tappable } from './tappable';

interface Props<Value> {
  tabs: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TextTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Tappable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              centred
              maxFontSizeMultiplier={LARGE_TEXT}
              bold={isSelected}
              colour={isSelected ? 'text' : 'textMuted'}
              style={styles.label}
            >
              {tab.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.l,
    paddingHorizontal: SPACE.l,
  },
  tab: {
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colours.text },
  label: { fontSize: 18 },
}));
