import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { signInStrings } from '@/i18n/en/sign-in';
import { colors, nightGradient, radius, space } from '@/theme';

const RINGS = [140, 260, 380, 500, 620];

interface SlipProps {
  icon: IconName;
  title: string;
  line: string;
  night?: boolean;
  style: ViewStyle;
}

function Slip({ icon, title, line, night, style }: SlipProps): ReactElement {
  return (
    <View style={[styles.slip, style]}>
      {night && (
        <LinearGradient colors={nightGradient} end={{ x: 1, y: 1 }} start={{ x: 0, y: 0 }} style={styles.night} />
      )}
      <View style={[styles.tile, night && styles.goldTile]}>
        <Icon name={icon} size={22} color={night ? 'night' : 'accent'} />
      </View>
      <View>
        <Text variant="row" color={night ? 'white' : 'ink'} allowFontScaling={false}>
          {title}
        </Text>
        <Text variant="caption" color={night ? 'gold' : 'secondary'} allowFontScaling={false}>
          {line}
        </Text>
      </View>
    </View>
  );
}

/** Plans on the rings of a neighbourhood, which are also orbits. */
export function WelcomeArt(): ReactElement {
  const t = useStrings(signInStrings);
  return (
    <View aria-hidden style={styles.stage}>
      {RINGS.map((across) => (
        <View key={across} style={[styles.ring, { width: across, height: across }]} />
      ))}
      <Slip icon="cafe" title={t('welcome.coffee')} line={t('welcome.coffeeWhen')} style={styles.first} />
      <Slip icon="musical-notes" title={t('welcome.jazz')} line={t('welcome.jazzWhen')} style={styles.second} />
      <Slip night icon="sparkles" title={t('welcome.tea')} line={t('welcome.teaLine')} style={styles.third} />
    </View>
  );
}

const lean = (translateX: number, degrees: number): ViewStyle => ({
  transform: [{ translateX }, { rotate: `${degrees}deg` }],
});

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.lg,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.accentSoft,
  },
  ring: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.accentLine,
    borderRadius: radius.round,
    opacity: 0.6,
  },
  slip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: space.gutter,
    borderRadius: radius.bubble,
    backgroundColor: colors.white,
    boxShadow: '0 8px 24px rgba(20, 80, 95, 0.16)',
  },
  night: { position: 'absolute', inset: 0, borderRadius: radius.bubble },
  tile: { padding: 10, borderRadius: radius.field, backgroundColor: colors.accentSoft },
  goldTile: { backgroundColor: colors.gold },
  first: lean(-24, -4),
  second: lean(34, 3),
  third: lean(-4, -2),
});
