import type { ListedPlace } from '@contract/places';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { usePlaceSearch } from '@/api/places';
import { useDebounced } from '@/hooks/useDebounced';
import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { colors, space } from '@/theme';

import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import type { FieldProps } from './Field';
import { TextField } from './TextField';

const MOST_SHOWN = 6;

type NamedPlace = Pick<ListedPlace, 'name'> & Partial<ListedPlace>;

interface Props extends FieldProps {
  value: NamedPlace | null;
  /** Null as soon as the member types over their choice. */
  onChange: (place: ListedPlace | null) => void;
  /** For an optional field, which must not take typed text for an empty one. */
  onType?: (text: string) => void;
  placeholder?: string;
}

const joined = (...parts: (string | undefined)[]): string => [...new Set(parts)].filter(Boolean).join(', ');

export function PlacePicker({ value, onChange, onType, placeholder, ...field }: Props): ReactElement {
  const t = useStrings(commonStrings);
  const [typed, setTyped] = useState('');
  const wanted = value ? '' : typed.trim();
  const query = useDebounced(wanted);
  const { data: places, error, isFetching } = usePlaceSearch(query);

  function type(text: string): void {
    setTyped(text);
    onType?.(text);
    if (value) onChange(null);
  }
  function choose(place: ListedPlace): void {
    Keyboard.dismiss();
    setTyped('');
    onChange(place);
  }

  const clear = (
    <IconButton
      bare
      icon="close-circle"
      color="secondary"
      label={t('clear', { label: field.label })}
      onPress={() => type('')}
    />
  );
  const spinner = isFetching && (
    <ActivityIndicator aria-label={t('loading')} color={colors.accent} style={styles.spinner} />
  );
  return (
    <View style={styles.picker}>
      <TextField
        {...field}
        error={(wanted && error?.message) || field.error}
        value={value ? joined(value.name, value.region, value.country) : typed}
        onChangeText={type}
        placeholder={placeholder ?? t('place.placeholder')}
        autoCorrect={false}
        autoComplete="off"
        selectTextOnFocus={!!value}
        trailing={value ? clear : spinner}
      />
      {!!wanted && !!query && places && (
        <Card style={styles.results}>
          {places.slice(0, MOST_SHOWN).map((place) => (
            <Row
              key={place.id}
              icon="location-outline"
              title={place.name}
              subtitle={joined(place.region, place.country)}
              trailing={null}
              onPress={() => choose(place)}
            />
          ))}
          {places.length === 0 && <Text style={styles.line}>{t('place.none', { query })}</Text>}
          <Text variant="caption" color="secondary" style={styles.line}>
            {t('place.credit')}
          </Text>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
  spinner: { marginRight: space.md },
  results: { gap: 0, paddingVertical: space.xs },
  line: { paddingVertical: space.sm },
});
