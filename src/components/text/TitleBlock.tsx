import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from './Typography';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
}

export function TitleBlock({ title, subtitle }: TitleBlockProps): ReactElement {
  return (
    <View>
      <Typography role="heading" variant="title" numberOfLines={3}>
        {title}
      </Typography>
      {subtitle !== undefined && <Typography color="textSecondary">{subtitle}</Typography>}
    </View>
  );
}
