import { REPORT_REASONS, type ReportReason } from '@contract/catalog';
import type { FiledReport, HeldPhotoItem, HeldTextItem, ReportedItem, SelfieItem, TicketItem } from '@contract/staff';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Note, Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { staffStrings } from '@/i18n/en/staff';
import { space } from '@/theme';

import { Labelled, PhotoGrid, Quote, Transcript, WholePhoto } from './Evidence';
import { memberName, momentOf } from './wording';

export const reasonLabel = (reason: ReportReason): string => REPORT_REASONS.find(({ id }) => id === reason)!.label;

function Snapshot({ snapshot, targetId }: { snapshot: FiledReport['snapshot']; targetId: string }): ReactElement {
  const t = useStrings(staffStrings);
  const { title, text, photo_ids, messages } = snapshot;
  return (
    <Labelled label={t('reports.asReported')}>
      {!!title && <Text variant="row">{title}</Text>}
      {!!text && !messages.some(({ id }) => id === targetId) && <Quote marked text={text} />}
      <Transcript messages={messages} markedId={targetId} />
      {photo_ids.length > 0 && <PhotoGrid ids={photo_ids} labelOf={(number) => t('reports.photo', { number })} />}
    </Labelled>
  );
}

/** Reports that kept the same snapshot are shown together, above one copy of it. */
export function ReportBody({ item }: { item: ReportedItem }): ReactElement {
  const t = useStrings(staffStrings);
  const groups = new Map<string, FiledReport[]>();
  for (const report of item.reports) {
    const key = JSON.stringify(report.snapshot);
    groups.set(key, [...(groups.get(key) ?? []), report]);
  }
  return (
    <>
      {item.hidden && <Tag tone="warning" icon="eye-off-outline" label={t('hidden')} />}
      {[...groups.values()].map((reports) => (
        <Fragment key={reports[0].id}>
          <Card style={styles.reports}>
            {reports.map(({ id, reason, urgent, note, reporter_name, created_at }) => (
              <View key={id}>
                <Text variant="row" color={urgent ? 'danger' : 'ink'}>
                  {reasonLabel(reason)}
                </Text>
                <Text variant="caption" color="secondary">
                  {t('reports.from', { name: reporter_name ?? t('deleted'), when: momentOf(created_at) })}
                </Text>
                {!!note && <Text selectable>{note}</Text>}
              </View>
            ))}
          </Card>
          <Snapshot snapshot={reports[0].snapshot} targetId={item.id} />
        </Fragment>
      ))}
    </>
  );
}

export function HeldTextBody({ item }: { item: HeldTextItem }): ReactElement {
  const t = useStrings(staffStrings);
  return (
    <>
      {item.messages.length > 0 && (
        <Labelled label={t('texts.before')}>
          <Transcript messages={item.messages} />
        </Labelled>
      )}
      <Quote marked text={item.text} by={{ name: memberName(item.member), at: item.waiting_since }} />
      <Labelled label={t('texts.matched')}>
        <Text>{item.rules.join(', ')}</Text>
      </Labelled>
    </>
  );
}

export function HeldPhotoBody({ item }: { item: HeldPhotoItem }): ReactElement {
  const t = useStrings(staffStrings);
  return (
    <>
      <Note tone={item.held_for === 'doubtful' ? 'warning' : 'neutral'} label={t(`photos.${item.held_for}`)} />
      <WholePhoto id={item.id} label={t(`photos.${item.purpose}`)} />
    </>
  );
}

export function SelfieBody({ item }: { item: SelfieItem }): ReactElement {
  const t = useStrings(staffStrings);
  return (
    <View style={styles.pair}>
      <View style={styles.half}>
        <Labelled label={t('targets.selfie')}>
          <WholePhoto id={item.id} label={t('targets.selfie')} />
        </Labelled>
      </View>
      <View style={styles.half}>
        <Labelled label={t('selfies.profile')}>
          <PhotoGrid ids={item.profile_photo_ids} labelOf={(number) => t('selfies.photo', { number })} />
          {item.profile_photo_ids.length === 0 && <Note label={t('selfies.none')} />}
        </Labelled>
      </View>
    </View>
  );
}

export function TicketBody({ item }: { item: TicketItem }): ReactElement {
  const t = useStrings(staffStrings);
  const name = memberName(item.member);
  return (
    <View style={styles.thread}>
      <Quote text={item.body} />
      {item.replies.map(({ id, body, from_staff, created_at }) => (
        <Quote key={id} text={body} by={{ name: from_staff ? t('tickets.support') : name, at: created_at }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  reports: { gap: space.md },
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
  thread: { gap: space.sm },
});
