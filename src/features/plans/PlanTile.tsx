import type { Category } from '@contract/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { ApiImage } from '@/components/photo/ApiImage';
import { colors, radius } from '@/theme';

import { CATEGORY_ICONS } from './categories';

export function PlanTile({ category, photoUrl }: { category: Category; photoUrl?: string | null }): ReactElement {
  return <PhotoOrIcon icon={CATEGORY_ICONS[category]} photoUrl={photoUrl} />;
}

/** A photo, over an icon for when there is none or it can't be fetched. */
export function PhotoOrIcon({ icon, photoUrl }: { icon: IconName; photoUrl?: string | null }): ReactElement {
  return (
    <View aria-hidden style={styles.tile}>
      <Icon name={icon} size={32} color="accent" />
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
