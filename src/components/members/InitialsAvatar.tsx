import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { getInitials } from '../../domain/member';
import { useColors } from '../../themes/themes';
import type { Member } from '../../types/api';
import { Typography } from '../text/Typography';

interface InitialsAvatarProps {
  member: Member;
  isLarge?: boolean;
}

export function InitialsAvatar({ member, isLarge }: InitialsAvatarProps): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        isLarge && styles.large,
        { backgroundColor: colors.controlBackground },
      ]}
    >
      <Typography variant={isLarge ? 'heading' : 'body'} font="medium" allowFontScaling={false}>
        {getInitials(member)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: 42,
    justifyContent: 'center',
    width: 42,
  },
  large: { height: 60, width: 60 },
});
