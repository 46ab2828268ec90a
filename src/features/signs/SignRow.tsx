import { labelOf } from '@contract/catalog';
import { SIGNS, type OptionalBody, type Sign } from '@contract/zodiac';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/overlay/Sheet';
import { Row } from '@/components/Row';
import { SignGlyph } from '@/components/SignGlyph';
import { Text } from '@/components/Text';
import type { ProfileEditor } from '@/features/profile/useProfileEditor';
import { useStrings } from '@/i18n';
import { signStrings } from '@/i18n/en/signs';

import { SignTiles } from './SignTiles';

export function SignRow({ editor: { form }, body }: { editor: ProfileEditor; body: OptionalBody }): ReactElement {
  const t = useStrings(signStrings);
  const [picking, setPicking] = useState(false);
  const { field } = useController({ control: form.control, name: `${body}_sign` });
  const sign = field.value;
  const name = t(`bodies.${body}.name`);
  const title = t('more.pick', { body: name });

  function choose(chosen: Sign | null): void {
    field.onChange(chosen);
    setPicking(false);
  }

  const current = (
    <View style={styles.current}>
      {sign && <SignGlyph sign={sign} size={18} color="accent" />}
      <Text variant="label" color={sign ? 'accent' : 'secondary'}>
        {sign ? labelOf(sign) : t('more.off')}
      </Text>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </View>
  );
  const clear = sign && (
    <Button variant="secondary" label={t('more.clear', { body: name })} onPress={() => choose(null)} />
  );
  return (
    <>
      <Row title={name} subtitle={t(`bodies.${body}.adds`)} trailing={current} onPress={() => setPicking(true)} />
      <Sheet visible={picking} title={title} onClose={() => setPicking(false)} footer={clear}>
        <SignTiles label={title} signs={SIGNS} value={sign} onChange={choose} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  current: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
