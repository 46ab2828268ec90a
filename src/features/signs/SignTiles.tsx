import { labelOf } from '@contract/catalog';
import type { Sign } from '@contract/zodiac';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SignGlyph } from '@/components/SignGlyph';
import { Text } from '@/components/Text';
import { OptionTile, OptionTiles } from '@/features/profile/OptionTile';
import { space } from '@/theme';

interface Props {
  label: string;
  signs: readonly Sign[];
  value: Sign | null;
  onChange: (sign: Sign) => void;
}

export function SignTiles({ label, signs, value, onChange }: Props): ReactElement {
  return (
    <OptionTiles label={label}>
      {signs.map((sign) => (
        <OptionTile
          key={sign}
          label={labelOf(sign)}
          selected={sign === value}
          onPress={() => onChange(sign)}
          style={styles.tile}
        >
          <SignGlyph sign={sign} size={28} color={sign === value ? 'accent' : 'ink'} />
          <Text variant="label" center>
            {labelOf(sign)}
          </Text>
        </OptionTile>
      ))}
    </OptionTiles>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '30%', alignItems: 'center', gap: 6, paddingHorizontal: space.xs },
});
