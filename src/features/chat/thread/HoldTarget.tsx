import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { HoldTargetProps } from './HoldTarget.types';

const HOLD_MS = 350;
const ACTIONS = [{ name: 'activate' }, { name: 'longpress' }];

/** Answers a long press, or a screen reader's double tap. */
export function HoldTarget({ label, hint, onHold, children }: HoldTargetProps): ReactElement {
  const [touched, setTouched] = useState(false);
  const hold = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(HOLD_MS)
    .onBegin(() => setTouched(true))
    .onStart(onHold)
    .onFinalize(() => setTouched(false));

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityHint={hint}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={onHold}
        collapsable={false}
        style={touched && styles.touched}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touched: { opacity: 0.8 },
});
