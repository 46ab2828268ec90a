import { labelOf } from '@contract/catalog';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { SignGlyph } from '@/components/SignGlyph';
import { Text } from '@/components/Text';
import type { ProfileEditor } from '@/features/profile/useProfileEditor';
import { useStrings } from '@/i18n';
import { signStrings } from '@/i18n/en/signs';
import { colors, radius, space } from '@/theme';

import { SignTiles } from './SignTiles';

export function SunField({ editor: { me, form } }: { editor: ProfileEditor }): ReactElement {
  const t = useStrings(signStrings);
  const { field, fieldState } = useController({ control: form.control, name: 'sun_sign' });

  if (me.sun_sign_options.length > 1) {
    return (
      <Field label={t('sun.label')} hint={t('sun.changeover')} error={fieldState.error?.message}>
        <SignTiles label={t('sun.label')} signs={me.sun_sign_options} value={field.value} onChange={field.onChange} />
      </Field>
    );
  }
  return (
    <Card filled style={styles.card}>
      <View style={styles.disc}>
        <SignGlyph sign={me.sun_sign} size={32} color="white" />
      </View>
      <View style={styles.words}>
        <Text variant="header">{t('sun.named', { sign: labelOf(me.sun_sign) })}</Text>
        <Text variant="caption" color="secondary">
          {t('sun.shown')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg, backgroundColor: colors.accentSoft },
  disc: { padding: space.md, borderRadius: radius.round, backgroundColor: colors.accent },
  words: { flex: 1 },
});
