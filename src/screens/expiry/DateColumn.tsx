import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../components/text/Typography';
import type { IsoDate } from '../../domain/dates';
import { useLanguage } from '../../hooks/use-language';
import { useStoreSelector } from '../../redux/hooks';
import { selectToday } from '../../redux/selectors';
import { useColors } from '../../themes/themes';

interface DateColumnProps {
  date: IsoDate;
}

export function DateColumn({ date }: DateColumnProps): ReactElement {
  const language = useLanguage();
  const colors = useColors();
  const today = useStoreSelector(selectToday);
  const [year, , day] = date.split('-');
  const month = new Date(date).toLocaleDateString(language, { month: 'short', timeZone: 'UTC' });

  return (
    <View style={[styles.column, { borderColor: colors.border }]}>
      <Typography variant="heading">{Number(day)}</Typography>
      <Typography variant="caption" color="textSecondary" isCentered>
        {today.startsWith(year) ? month : `${month}\n${year}`}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', borderRightWidth: 1, minWidth: 44, paddingRight: 10 },
});
