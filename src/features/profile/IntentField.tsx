import { INTENTS, type Intent } from '@contract/catalog';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { profileStrings } from '@/i18n/en/profile';
import { space } from '@/theme';

import { OptionTile, OptionTiles } from './OptionTile';
import type { ProfileEditor } from './useProfileEditor';

const ICONS: Record<Intent, IconName> = { friends: 'people', dating: 'heart', both: 'infinite', open: 'compass' };

export function IntentField({ editor: { form } }: { editor: ProfileEditor }): ReactElement {
  const t = useStrings(profileStrings);
  const rules = { required: t('intent.required') };
  const { field, fieldState } = useController({ control: form.control, name: 'intent', rules });
  return (
    <Field label={t('labels.intent')} error={fieldState.error?.message}>
      <OptionTiles label={t('labels.intent')}>
        {INTENTS.map((intent) => (
          <OptionTile
            key={intent}
            label={t(`intent.${intent}.title`)}
            selected={intent === field.value}
            onPress={() => field.onChange(intent)}
            style={styles.tile}
          >
            <View style={styles.head}>
              <Icon name={ICONS[intent]} color="accent" />
              <Text variant="row">{t(`intent.${intent}.title`)}</Text>
            </View>
            <Text variant="caption" color="secondary">
              {t(`intent.${intent}.line`)}
            </Text>
          </OptionTile>
        ))}
      </OptionTiles>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', gap: 2 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
