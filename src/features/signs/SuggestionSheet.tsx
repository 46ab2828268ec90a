import { labelOf } from '@contract/catalog';
import type { OwnProfile, SignSuggestions } from '@contract/profiles';
import { OPTIONAL_BODIES, type OptionalBody, type Sign } from '@contract/zodiac';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSignSuggestions } from '@/api/profiles';
import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { Sheet } from '@/components/overlay/Sheet';
import { QueryView } from '@/components/state/QueryView';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { signStrings } from '@/i18n/en/signs';
import { colors, size, space } from '@/theme';

type Doubt = 'needsBirth' | 'unsure' | 'clockChange' | 'checkRising';

function doubtAbout(body: OptionalBody, found: SignSuggestions, me: OwnProfile): Doubt | undefined {
  if (found[body].length === 0) return 'needsBirth';
  if (found[body].length > 1) return me.birth_time && me.birth_place ? 'clockChange' : 'unsure';
  return body === 'rising' && found.check_rising ? 'checkRising' : undefined;
}

interface Props {
  me: OwnProfile;
  onAccept: (signs: { body: OptionalBody; sign: Sign }[]) => void;
  onAddBirth: () => void;
  onClose: () => void;
}

export function SuggestionSheet({ me, onAccept, onAddBirth, onClose }: Props): ReactElement {
  const t = useStrings(signStrings);
  const query = useSignSuggestions(me);
  const [choices, setChoices] = useState<Partial<Record<OptionalBody, Sign | null>>>({});

  /** Only a sign beyond doubt starts ticked. */
  function ticked(body: OptionalBody): Sign | null {
    const certain = query.data && !doubtAbout(body, query.data, me) ? query.data[body][0] : null;
    return choices[body] === undefined ? certain : choices[body];
  }
  const accepted = OPTIONAL_BODIES.flatMap((body) => {
    const sign = ticked(body);
    return sign ? [{ body, sign }] : [];
  });

  function line(body: OptionalBody, found: SignSuggestions): ReactElement {
    const name = t(`bodies.${body}.name`);
    const doubt = doubtAbout(body, found, me);
    return (
      <View key={body} style={styles.line}>
        <View style={styles.head}>
          <Text variant="row">{name}</Text>
          <ChipGroup label={name}>
            {found[body].map((sign) => {
              const selected = sign === ticked(body);
              const toggle = (): void => setChoices({ ...choices, [body]: selected ? null : sign });
              const icon = selected ? 'checkmark' : undefined;
              return <Chip key={sign} label={labelOf(sign)} icon={icon} selected={selected} onPress={toggle} />;
            })}
            {doubt === 'needsBirth' && (
              <Chip role="button" icon="add" label={t('suggest.addBirth')} onPress={onAddBirth} />
            )}
          </ChipGroup>
        </View>
        {doubt && (
          <Text variant="caption" color="warning">
            {t(`suggest.${doubt}`)}
          </Text>
        )}
      </View>
    );
  }

  const accept = query.data && (
    <Button
      label={t('suggest.accept', { count: accepted.length })}
      disabled={accepted.length === 0}
      onPress={() => onAccept(accepted)}
    />
  );
  return (
    <Sheet visible title={t('suggest.title')} onClose={onClose} footer={accept}>
      <Text color="secondary">{t('suggest.lead')}</Text>
      <QueryView query={query}>{(found) => <View>{OPTIONAL_BODIES.map((body) => line(body, found))}</View>}</QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.sm, borderTopWidth: size.hairline, borderTopColor: colors.line },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
