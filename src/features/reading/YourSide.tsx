import type { Reading, ReadingSide, Section } from '@contract/readings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReadingSide } from '@/api/readings';
import { Icon } from '@/components/Icon';
import { QueryView } from '@/components/state/QueryView';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';
import { colors, radius, space } from '@/theme';

import { MoodPicker } from './MoodPicker';
import { night } from './night';
import { PrivateNote } from './PrivateNote';

const SEAL = 60;

/** A sealed letter: the one white page of the reading, so that it is never taken for a shared part. */
export function YourSide({ reading }: { reading: Reading }): ReactElement {
  const t = useStrings(readingStrings);
  return (
    <View role="region" aria-label={t('side.title')} style={styles.letter}>
      <View style={styles.seal}>
        <Icon name="lock-closed" size={22} color="night" />
      </View>
      <View style={styles.head}>
        <Text variant="title" color="night" center>
          {t('side.title')}
        </Text>
        <Text color="secondary" center>
          {t('side.locked', { name: reading.partner.display_name })}
        </Text>
      </View>
      <QueryView query={useReadingSide(reading)}>{(side) => <Pages reading={reading} side={side} />}</QueryView>
    </View>
  );
}

function Pages({ reading, side }: { reading: Reading; side: ReadingSide }): ReactElement {
  // A mood's section comes last, and is shown under the picker so that nothing moves under the thumb.
  const moodSection = side.mood ? side.your_side.at(-1) : undefined;
  return (
    <>
      {side.your_side.map((section) => section !== moodSection && <Passage key={section.title} {...section} />)}
      <View style={styles.rule} />
      <MoodPicker reading={reading} saved={side.mood} />
      {moodSection && (
        <View aria-live="polite" style={styles.mood}>
          <Passage {...moodSection} />
        </View>
      )}
      <PrivateNote reading={reading} saved={side.note ?? ''} />
    </>
  );
}

function Passage({ title, text }: Section): ReactElement {
  return (
    <View style={styles.passage}>
      <Text role="heading" variant="header" color="night">
        {title}
      </Text>
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  letter: {
    gap: space.gutter,
    marginTop: space.lg + SEAL / 2,
    padding: space.gutter,
    paddingTop: SEAL / 2 + space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.white,
  },
  seal: {
    position: 'absolute',
    top: -SEAL / 2,
    alignSelf: 'center',
    width: SEAL,
    height: SEAL,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 5,
    borderColor: night.sky,
    borderRadius: radius.round,
    backgroundColor: colors.gold,
  },
  head: { gap: 2, paddingBottom: space.gutter, borderBottomWidth: 1, borderBottomColor: colors.line },
  rule: { height: 1, backgroundColor: colors.line },
  mood: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.warningSoft },
  passage: { gap: space.xs },
  text: { lineHeight: 23 },
});
