import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import { font, padding } from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity } from 'expo-widgets';
import {
  LIVE_STATUS_URL,
  type LiveStatus,
  type LockScreen,
} from './live-status';

// The layout is run apart from the app, from its source text: it sees only its props and @expo/ui.
const activity = createLiveActivity('TripStatus', (trip: LiveStatus) => {
  'widget';
  const car = <Image systemName="car.fill" color="#208afe" />;
  const bold = [font({ weight: 'bold' })];
  const status = <Text modifiers={bold}>{trip.status}</Text>;
  const eta = <Text modifiers={bold}>{trip.eta}</Text>;
  // The system draws it, and knows nothing of the app's language.
  const summary = (
    <VStack alignment={trip.isRtl ? 'trailing' : 'leading'} spacing={4}>
      {trip.isRtl ? (
        <HStack>
          {eta}
          <Spacer />
          {status}
          {car}
        </HStack>
      ) : (
        <HStack>
          {car}
          {status}
          <Spacer />
          {eta}
        </HStack>
      )}
      <Text>{trip.next}</Text>
      <Text modifiers={[font({ size: 14 })]}>{trip.seats}</Text>
    </VStack>
  );
  return {
    banner: <VStack modifiers={[padding({ all: 15 })]}>{summary}</VStack>,
    compactLeading: car,
    compactTrailing: <Text>{trip.time}</Text>,
    minimal: car,
    expandedBottom: summary,
  };
});

/** A Live Activity. iOS starts one only while the app is in front. */
export const lockScreen: LockScreen = {
  async show(status) {
    const [running] = activity.getInstances();
    if (running) await running.update(status);
    else activity.start(status, LIVE_STATUS_URL);
  },
  async clear() {
    await Promise.all(
      activity.getInstances().map((running) => running.end('immediate')),
    );
  },
};
