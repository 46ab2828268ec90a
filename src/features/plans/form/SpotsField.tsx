import type { PlanKind } from '@contract/catalog';
import { PLAN_LIMITS } from '@contract/limits';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field, inputStyles } from '@/components/form/Field';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { planFormStrings } from '@/i18n/en/plan-form';
import { space } from '@/theme';

import type { PlanDraft } from './draft';

/** Past the size of a group, spots go in fives, so that 100 is not 80 taps away. */
const stepAt = (spots: number): number => (spots > PLAN_LIMITS.spots.group.max ? 5 : 1);

export function SpotsField({ kind, taken }: { kind: PlanKind; taken: number }): ReactElement {
  const t = useStrings(planFormStrings);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<PlanDraft, 'spots'>({ name: 'spots' });
  const { min, max } = PLAN_LIMITS.spots[kind];
  const hint = value <= taken ? t('spots.confirmed', { count: taken }) : t('spots.hint', { min, max });

  return (
    <Field label={t('spots.label')} hint={hint} error={error?.message}>
      <View style={[inputStyles.box, styles.stepper, error && inputStyles.invalid]}>
        <IconButton
          bare
          icon="remove"
          color="accent"
          label={t('spots.fewer')}
          disabled={value <= Math.max(min, taken)}
          onPress={() => onChange(Math.max(taken, value - stepAt(value)))}
        />
        <Text variant="row" aria-live="polite">
          {t('spots.count', { count: value })}
        </Text>
        <IconButton
          bare
          icon="add"
          color="accent"
          label={t('spots.more')}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + stepAt(value + 1)))}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: { justifyContent: 'space-between', paddingHorizontal: space.xs },
});
