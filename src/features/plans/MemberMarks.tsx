import type { MemberCard } from '@contract/profiles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { useStrings } from '@/i18n';
import { planStrings } from '@/i18n/en/plans';

/** What follows a member's name in a row. */
export function MemberMarks({ member }: { member: MemberCard }): ReactElement {
  const t = useStrings(planStrings);
  return (
    <>
      {member.verified && <Icon name="checkmark-circle" size={16} color="accent" label={t('verified')} />}
      {member.is_sample && (
        <View>
          <Tag label={t('sample')} />
        </View>
      )}
    </>
  );
}
