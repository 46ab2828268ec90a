import type { ReadyReading, Reason } from '@contract/readings';
import { STARTING_SCORE, type Dimension } from '@contract/zodiac';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/overlay/Sheet';
import { RowGroup } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';
import { colors, radius, size, space, type ColorName } from '@/theme';

import { night } from './night';
import { NightGround } from './NightGround';
import { dimensionLabel } from './wording';

interface Props {
  reading: ReadyReading;
  open: Dimension | null;
  onChange: (key: Dimension | null) => void;
}

export function DimensionSheet({ reading, open, onChange }: Props): ReactElement | null {
  const t = useStrings(readingStrings);
  const { dimensions } = reading;
  const at = dimensions.findIndex(({ key }) => key === open);
  const dimension = dimensions[at];
  if (!dimension) return null;
  const score = reading.scores[dimension.key];
  const step = (by: number): void => onChange(dimensions.at((at + by) % dimensions.length)?.key ?? null);

  function openSigns(): void {
    onChange(null);
    router.push('/signs');
  }

  const pager = (
    <View style={styles.pager}>
      <IconButton icon="chevron-back" label={t('scores.previous')} onPress={() => step(-1)} />
      <Text variant="captionBold" color="secondary">
        {t('scores.position', { at: at + 1, of: dimensions.length })}
      </Text>
      <IconButton icon="chevron-forward" label={t('scores.next')} onPress={() => step(1)} />
    </View>
  );

  return (
    <Sheet visible title={dimensionLabel(dimension.key, reading.voice)} onClose={() => onChange(null)} footer={pager}>
      <View aria-live="polite" style={styles.verse}>
        <NightGround />
        <View accessible style={styles.score}>
          <Text role="none" variant="display" color="gold">
            {score}
          </Text>
          <Text variant="caption" style={styles.outOf}>
            {t('scores.outOf')}
          </Text>
        </View>
        <Text color="white">{dimension.text}</Text>
      </View>
      <Sum reasons={dimension.reasons} score={score} />
      {dimension.sun_only && (
        <Card filled>
          <Tag tone="warning" icon="sunny-outline" label={t('scores.sunOnly')} />
          <Text variant="caption" color="secondary">
            {t('scores.sunOnlyHint')}
          </Text>
          <Button compact variant="plain" label={t('scores.addSigns')} onPress={openSigns} style={styles.signs} />
        </Card>
      )}
    </Sheet>
  );
}

function Sum({ reasons, score }: { reasons: Reason[]; score: number }): ReactElement {
  const t = useStrings(readingStrings);
  const sum = reasons.reduce((total, { points }) => total + points, STARTING_SCORE);
  return (
    <RowGroup title={t('scores.why')}>
      <View role="list">
        <Term text={t('scores.start')} amount={`${STARTING_SCORE}`} color="secondary" />
        {reasons.map(({ text, points }) => (
          <Term
            key={text}
            text={text}
            amount={`${points < 0 ? '−' : '+'}${Math.abs(points)}`}
            color={points < 0 ? 'warning' : 'accent'}
          />
        ))}
        <Term total text={t(sum === score ? 'scores.total' : 'scores.clamped')} amount={`${score}`} color="ink" />
      </View>
    </RowGroup>
  );
}

function Term({
  text,
  amount,
  color,
  total,
}: {
  text: string;
  amount: string;
  color: ColorName;
  total?: boolean;
}): ReactElement {
  return (
    <View accessible role="listitem" style={[styles.term, !total && styles.ruled]}>
      <Text variant={total ? 'header' : 'body'} style={styles.reason}>
        {text}
      </Text>
      <Text variant="header" color={color}>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  verse: { gap: space.xs, padding: space.lg, borderRadius: radius.card, overflow: 'hidden' },
  score: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  outOf: { color: night.text },
  term: { flexDirection: 'row', gap: space.lg, paddingVertical: 10 },
  ruled: { borderBottomWidth: size.hairline, borderBottomColor: colors.line },
  reason: { flex: 1 },
  signs: { alignSelf: 'flex-start', marginVertical: -space.sm, paddingHorizontal: 0 },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
