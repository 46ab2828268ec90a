import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { nightGradient } from '@/theme';

/** Fills its parent with the night gradient, behind the content. */
export function NightGround(): ReactElement {
  return (
    <View aria-hidden style={styles.ground}>
      <LinearGradient
        colors={nightGradient}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
