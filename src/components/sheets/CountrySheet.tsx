import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { searchCountries } from '../../domain/country-search';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useLanguage } from '../../hooks/use-language';
import { SearchField } from '../inputs/SearchField';
import { Divider } from '../layout/Divider';
import { Typography } from '../text/Typography';
import { OptionRow } from './OptionRow';

interface CountrySheetProps {
  title: string;
  selectedCode: string;
  onSelect(code: string): void;
}

export function CountrySheet({ title, selectedCode, onSelect }: CountrySheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  useAnnouncement(title);

  return (
    <View style={styles.sheet}>
      <Typography role="heading" variant="heading" style={styles.title}>
        {title}
      </Typography>
      <SearchField
        label={t('form.searchCountry')}
        color="background"
        value={query}
        onChange={setQuery}
      />
      <FlatList
        data={searchCountries(query, language, selectedCode)}
        keyExtractor={country => country.code}
        renderItem={({ item: { code, name } }) => (
          <OptionRow
            label={name}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<Typography color="textSecondary">{t('form.noCountry')}</Typography>}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    gap: SPACING.md,
    height: 600,
    paddingHorizontal: 20,
    paddingTop: SPACING.xl,
  },
  title: { flexShrink: 0 },
  list: { flex: 1 },
});
