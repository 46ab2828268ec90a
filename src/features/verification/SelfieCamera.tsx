import { useMutation } from '@tanstack/react-query';
import { CameraView, type CameraCapturedPicture } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RequestFailure } from '@/api/failure';
import { sendSelfie } from '@/api/verification';
import { Button } from '@/components/Button';
import { preparePhoto } from '@/components/photo/preparePhoto';
import { Note } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { verificationStrings } from '@/i18n/en/verification';
import { colors, radius, space } from '@/theme';

const SHOT_TRIES = 10;
const SHOT_GAP_MS = 200;

/** In a browser the camera says that it is ready before its first frame. */
async function shoot(camera: CameraView, triesLeft = SHOT_TRIES): Promise<CameraCapturedPicture> {
  try {
    return await camera.takePictureAsync({ quality: 0.9 });
  } catch (error) {
    if (triesLeft === 1) throw error;
    await new Promise((resolve) => setTimeout(resolve, SHOT_GAP_MS));
    return shoot(camera, triesLeft - 1);
  }
}

export function SelfieCamera({ onSent }: { onSent: () => void }): ReactElement {
  const t = useStrings(verificationStrings);
  const online = useOnline();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [broken, setBroken] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => sendSelfie(await preparePhoto(await shoot(camera.current!))),
    onSuccess: onSent,
  });
  const problem = error instanceof RequestFailure ? error.message : (error || broken) && t('failed');

  return (
    <>
      <View style={styles.stage}>
        <Text role="heading" variant="title" center>
          {t('none.title')}
        </Text>
        <View style={styles.frame}>
          <CameraView
            ref={camera}
            facing="front"
            style={styles.camera}
            onCameraReady={() => setReady(true)}
            onMountError={() => setBroken(true)}
          />
        </View>
        <Text color="secondary" center>
          {t('guide')}
        </Text>
      </View>
      {!!problem && <Note tone="danger" icon="alert-circle" label={problem} />}
      <Button icon="camera" label={t('shoot')} busy={isPending} disabled={!ready || !online} onPress={mutate} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: space.xl },
  frame: {
    width: 280,
    height: 280,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.ink,
  },
  camera: { flex: 1 },
});
