import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useState,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFooter } from '../../stores/footer.store';
import { Footer } from './footer';

/** A screen's footer, which toasts keep clear of. */
export function ScreenFooter({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const reach = height + (use(BottomTabBarHeightContext) ?? bottom);
  useFocusEffect(
    useCallback(() => {
      useFooter.setState({ reach });
      return () => useFooter.setState({ reach: 0 });
    }, [reach]),
  );
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <Footer>{children}</Footer>
    </View>
  );
}
