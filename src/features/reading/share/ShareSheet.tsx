import type { ReadyReading } from '@contract/readings';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, Image, PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlay/Sheet';
import { toastFailure } from '@/components/overlay/Toast';
import { Note } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { readingStrings } from '@/i18n/en/reading';
import { colors, radius } from '@/theme';

import { canSharePicture, PICTURE_RESULT, sendPicture } from './sendPicture';
import { CARD_SIZE, ShareCard } from './ShareCard';

const PICTURE_PIXELS_WIDE = 1080;

/** Draws the card out of sight and previews the picture itself, so the member sees exactly what they would send. */
export function ShareSheet({ reading, onClose }: { reading: ReadyReading; onClose: () => void }): ReactElement {
  const t = useStrings(readingStrings);
  const common = useStrings(commonStrings);
  const easel = useRef<View>(null);
  const picture = useMutation({
    mutationFn: async () => {
      const { captureRef } = await import('react-native-view-shot');
      return captureRef(easel, { format: 'png', result: PICTURE_RESULT });
    },
  });
  const uri = picture.data;
  const scale = PICTURE_PIXELS_WIDE / CARD_SIZE.width / PixelRatio.get();
  const previewHeight = Math.min(480, useWindowDimensions().height * 0.54);

  const action = picture.isError ? (
    <Button label={common('retry')} onPress={() => picture.mutate()} />
  ) : (
    <Button
      icon={canSharePicture() ? 'share-outline' : 'download-outline'}
      label={t(canSharePicture() ? 'share.send' : 'share.save')}
      disabled={!uri}
      onPress={() => uri && sendPicture(uri).catch(toastFailure)}
    />
  );

  return (
    <Sheet visible title={t('share.open')} onClose={onClose} footer={action}>
      {picture.isError ? (
        <Note tone="danger" icon="alert-circle-outline" label={t('share.failed')} />
      ) : (
        <View style={[styles.preview, { height: previewHeight }]}>
          {uri ? (
            <Image
              accessible
              aria-label={t('share.image', { headline: reading.headline })}
              source={{ uri }}
              style={styles.picture}
            />
          ) : (
            <ActivityIndicator aria-label={common('loading')} color={colors.gold} />
          )}
        </View>
      )}
      <Text variant="caption" color="secondary" center>
        {t('share.privacy')}
      </Text>
      <View aria-hidden style={styles.outOfSight}>
        <View
          ref={easel}
          collapsable={false}
          onLayout={() => picture.isIdle && picture.mutate()}
          style={{ width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale }}
        >
          <View style={[styles.enlarged, { transform: [{ scale }] }]}>
            <ShareCard reading={reading} />
          </View>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: CARD_SIZE.width / CARD_SIZE.height,
    alignSelf: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.night,
  },
  picture: { width: '100%', height: '100%' },
  outOfSight: { position: 'absolute', bottom: 0, left: -2000 },
  enlarged: { ...CARD_SIZE, transformOrigin: 'top left' },
});
