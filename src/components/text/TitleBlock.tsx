import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from './Typography';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
}

const MAX_LARGE_TITLE_LENGTH = 32;

export function TitleBlock({ title, subtitle }: TitleBlockProps): ReactElement {
  return (
    <View>
      <Typography
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
      >
        {title}
      </Typography>
      {subtitle !== undefined && <Typography color="textSecondary">{subtitle}</Typography>}
    </View>
  );
}
