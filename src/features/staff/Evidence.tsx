import type { NamedMessage } from '@contract/staff';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { staffPhotoPath } from '@/api/staff';
import { ApiImage } from '@/components/photo/ApiImage';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { staffStrings } from '@/i18n/en/staff';
import { colors, radius, space } from '@/theme';

import { momentOf } from './wording';

export function Labelled({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.stack}>
      <Text variant="overline" color="secondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

interface QuoteProps {
  text: string;
  /** Who wrote it, and when. */
  by?: { name: string; at: string };
  /** The words that are to be judged. */
  marked?: boolean;
}

export function Quote({ text, by, marked }: QuoteProps): ReactElement {
  const t = useStrings(staffStrings);
  return (
    <View style={[styles.quote, marked && styles.marked]}>
      {by && (
        <Text variant="caption" color="secondary">
          {t('reports.from', { name: by.name, when: momentOf(by.at) })}
        </Text>
      )}
      <Text selectable>{text}</Text>
    </View>
  );
}

export function Transcript({ messages, markedId }: { messages: NamedMessage[]; markedId?: string }): ReactElement[] {
  const t = useStrings(staffStrings);
  return messages.map(({ id, body, sender_name, created_at }) => (
    <Quote key={id} text={body} by={{ name: sender_name ?? t('deleted'), at: created_at }} marked={id === markedId} />
  ));
}

/** Never cropped, since what breaks a rule may be at the edge. */
export function WholePhoto({ id, label }: { id: string; label: string }): ReactElement {
  return <ApiImage whole memoryOnly path={staffPhotoPath(id)} label={label} style={styles.photo} />;
}

export function PhotoGrid({ ids, labelOf }: { ids: string[]; labelOf: (number: number) => string }): ReactElement {
  return (
    <View style={styles.grid}>
      {ids.map((id, index) => (
        <View key={id} style={styles.cell}>
          <WholePhoto id={id} label={labelOf(index + 1)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  quote: { gap: 2, padding: space.md, borderRadius: radius.field, backgroundColor: colors.field },
  marked: { backgroundColor: colors.warningSoft, borderWidth: 1, borderColor: colors.warning },
  photo: { width: '100%', maxWidth: 440, aspectRatio: 1, borderRadius: radius.card },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, flexBasis: 130, maxWidth: 280 },
});
