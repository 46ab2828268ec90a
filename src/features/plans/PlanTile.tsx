import type { Category } from '@contract/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ApiImage } from '@/components/photo/ApiImage';
import { colors, radius } from '@/theme';

import { CATEGORY_ICONS } from './categories';

/** A plan's photo, over its category's icon for when there is none or it can't be fetched. */
export function PlanTile({ category, photoUrl }: { category: Category; photoUrl?: string | null }): ReactElement {
  return (
    <View aria-hidden style={styles.tile}>
      <Icon name={CATEGORY_ICONS[category]} size={32} color="accent" />
      {!!photoUrl && <ApiImage path={photoUrl} thumb style={[StyleSheet.absoluteFill, styles.photo]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.accentSoft,
  },
  photo: { backgroundColor: 'transparent' },
});
