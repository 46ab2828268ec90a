import { OPTIONAL_BODIES } from '@contract/zodiac';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { ProfileEditor } from '@/features/profile/useProfileEditor';
import { useStrings } from '@/i18n';
import { signStrings } from '@/i18n/en/signs';
import { space } from '@/theme';

import { writtenDate } from './BirthFields';
import { BirthSheet } from './BirthSheet';
import { SignRow } from './SignRow';
import { SuggestionSheet } from './SuggestionSheet';
import { SunField } from './SunField';

interface Props {
  editor: ProfileEditor;
  /** For a screen that no birth step comes before. */
  withBirth?: boolean;
}

export function YourSigns({ editor, withBirth }: Props): ReactElement {
  const t = useStrings(signStrings);
  const { me, form } = editor;
  const [open, setOpen] = useState<'birth' | 'suggestions' | 'birthForSuggestions'>();
  const close = (): void => setOpen(undefined);
  const birth = [writtenDate(me.birth_date), me.birth_time, me.birth_place?.name].filter(Boolean).join(' · ');

  return (
    <>
      <View style={styles.section}>
        <SunField editor={editor} />
        {withBirth && (
          <Row icon="calendar-outline" title={t('birth.title')} subtitle={birth} onPress={() => setOpen('birth')} />
        )}
      </View>
      <View style={styles.section}>
        <Text role="heading" variant="overline" color="secondary">
          {t('more.title')}
        </Text>
        <Text variant="caption" color="secondary">
          {t('more.privacy')}
        </Text>
        <Button variant="secondary" icon="sparkles" label={t('suggest.open')} onPress={() => setOpen('suggestions')} />
        <View>
          {OPTIONAL_BODIES.map((body) => (
            <SignRow key={body} editor={editor} body={body} />
          ))}
        </View>
      </View>
      {open === 'birth' && <BirthSheet editor={editor} onClose={close} />}
      {open === 'birthForSuggestions' && <BirthSheet editor={editor} onClose={() => setOpen('suggestions')} />}
      {open === 'suggestions' && (
        <SuggestionSheet
          me={me}
          onAccept={(signs) => {
            for (const { body, sign } of signs) form.setValue(`${body}_sign`, sign);
            close();
          }}
          onAddBirth={() => setOpen('birthForSuggestions')}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
