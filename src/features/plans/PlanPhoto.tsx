import type { Photo } from '@contract/photos';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ApiImage } from '@/components/photo/ApiImage';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { planStrings } from '@/i18n/en/plans';
import { radius, space } from '@/theme';

export function PlanPhoto({ photo, label }: { photo: Photo; label: string }): ReactElement {
  const t = useStrings(planStrings);
  return (
    <View style={styles.frame}>
      <ApiImage path={photo.url} label={label} style={styles.photo} />
      {photo.moderation !== 'approved' && (
        <Text variant="caption" color="secondary">
          {t(photo.moderation === 'pending' ? 'detail.photoPending' : 'detail.photoRejected')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm },
  photo: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.card },
});
