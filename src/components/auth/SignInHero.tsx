import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { PIN_MARKER_SIZE, PinMarker } from '@/components/common/PinMarker';
import { Text } from '@/components/common/Text';
import { colors, radii } from '@/constants/theme';

const PHOTO_ASPECT_RATIO = 5 / 6;
const PHOTO_PINS = [
  { number: 1, state: 'open', left: '75%', top: '36%' },
  { number: 2, state: 'resolved', left: '33%', top: '36%' },
] as const;
const LOGO_STYLE = { width: 36, height: 36, borderRadius: radii.input - 2 };

export function SignInHero() {
  return (
    <View className="min-h-[360px] grow justify-end overflow-hidden bg-viewerBackground px-6 pb-12">
      <View
        aria-hidden
        className="absolute inset-x-0 top-0"
        style={{ aspectRatio: PHOTO_ASPECT_RATIO }}
      >
        <Image
          source={require('../../../assets/sign-in-hero.jpg')}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[
            colors.scrim,
            colors.divider,
            colors.divider,
            colors.scrim,
            colors.viewerBackground,
          ]}
          locations={[0, 0.18, 0.4, 0.62, 0.95]}
          style={StyleSheet.absoluteFill}
        />
        {PHOTO_PINS.map(({ left, top, ...pin }) => (
          <View
            key={pin.number}
            className="absolute"
            style={{
              left,
              top,
              marginLeft: -PIN_MARKER_SIZE.width / 2,
              marginTop: -PIN_MARKER_SIZE.height,
            }}
          >
            <PinMarker {...pin} />
          </View>
        ))}
      </View>
      <View className="mb-3 flex-row items-center gap-2.5">
        <Image
          source={require('../../../assets/icon.png')}
          accessibilityLabel=""
          style={LOGO_STYLE}
        />
        <Text variant="title" color="white">
          Snaglens
        </Text>
      </View>
      <Text variant="pageTitle" color="white">
        Pin it. Fix it. Sign&nbsp;it&nbsp;off.
      </Text>
    </View>
  );
}
