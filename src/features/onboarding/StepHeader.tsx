import type { OwnProfile } from '@contract/profiles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { signOutHere } from '@/api/auth';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { askToConfirm } from '@/components/overlay/dialogs';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { onboardingStrings } from '@/i18n/en/onboarding';
import { supportStrings } from '@/i18n/en/support';
import { colors, radius, space } from '@/theme';

import { ONBOARDING_STEPS } from './steps';

interface Props {
  at: number;
  me: Pick<OwnProfile, 'email' | 'is_staff'>;
  onBack: () => void;
}

export function StepHeader({ at, me: { email, is_staff }, onBack }: Props): ReactElement {
  const t = useStrings(onboardingStrings);
  const common = useStrings(commonStrings);
  const { name } = ONBOARDING_STEPS[at];

  async function signOut(): Promise<void> {
    const question = { title: t('signOut.title'), message: t('signOut.message', { email }) };
    if (await askToConfirm({ ...question, confirmLabel: common('signOut') })) await signOutHere();
  }

  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <View style={styles.side}>
          {at > 0 ? (
            <IconButton bare icon="chevron-back" label={common('back')} onPress={onBack} />
          ) : (
            <IconButton
              bare
              icon="help-circle-outline"
              label={supportStrings.t('title')}
              onPress={() => router.push('/support')}
            />
          )}
        </View>
        <Text variant="captionBold" color="secondary">
          {t('progress', { step: at + 1, steps: ONBOARDING_STEPS.length })}
        </Text>
        <View style={[styles.side, styles.end]}>
          <Button compact variant="plain" label={common('signOut')} onPress={signOut} style={styles.signOut} />
        </View>
      </View>
      <View aria-hidden style={styles.track}>
        {ONBOARDING_STEPS.map((step, index) => (
          <View key={step.name} style={[styles.segment, index <= at && styles.reached]} />
        ))}
      </View>
      <Text variant="title">{t(`${name}.title`)}</Text>
      <Text color="secondary">{t(`${name}.lead`)}</Text>
      {is_staff && at === 0 && (
        <Button
          variant="secondary"
          label={t('staffConsole')}
          onPress={() => router.push('/staff')}
          style={styles.staff}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, marginTop: -space.md },
  bar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.md },
  side: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  signOut: { paddingHorizontal: space.md },
  staff: { marginTop: space.md },
  track: { flexDirection: 'row', gap: 6, marginBottom: space.gutter },
  segment: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colors.line },
  reached: { backgroundColor: colors.accent },
});
