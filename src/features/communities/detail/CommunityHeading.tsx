import type { CommunityDetail } from '@contract/communities';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { PlanPhoto } from '@/features/plans/PlanPhoto';
import { useStrings } from '@/i18n';
import { communityStrings } from '@/i18n/en/communities';
import { colors, radius, space } from '@/theme';

import { CommunityTags } from '../CommunityTags';
import { TYPE_ICONS } from '../looks';
import { entryOf } from './entry';

export function CommunityHeading({ community }: { community: CommunityDetail }): ReactElement {
  const t = useStrings(communityStrings);
  const { name, type, city, description, cover } = community;
  return (
    <>
      {cover ? (
        <PlanPhoto photo={cover} label={t('detail.cover', { name })} />
      ) : (
        <View aria-hidden style={styles.banner}>
          <Icon name={TYPE_ICONS[type]} size={44} color="accent" />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="overline" color="accent">{`${t(`types.${type}`)} · ${city}`}</Text>
        <Text role="heading" variant="title">
          {name}
        </Text>
        <CommunityTags community={community} withMode={entryOf(community) !== 'closed'} />
        {!!description && <Text selectable>{description}</Text>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.accentSoft,
  },
  words: { gap: space.sm },
});
