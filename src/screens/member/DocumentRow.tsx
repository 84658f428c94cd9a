import BookUser from 'lucide-react-native/icons/book-user';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import IdCard from 'lucide-react-native/icons/id-card';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Chip } from '../../components/feedback/Chip';
import { CheckList } from '../../components/members/CheckList';
import { Icon } from '../../components/text/Icon';
import { Typography } from '../../components/text/Typography';
import { SPACING } from '../../constants/layout';
import { STATUS_TONES } from '../../constants/tones';
import { getCountryName } from '../../domain/countries';
import { formatDate } from '../../domain/date-text';
import { useExpiryStatus } from '../../hooks/use-expiry-status';
import { useLanguage } from '../../hooks/use-language';
import { describeChecks } from '../../i18n/describe-checks';
import { formatExpiryDate } from '../../i18n/describe-expiry';
import { describeVerification } from '../../i18n/member-report';
import type { MemberDocument } from '../../types/api';

interface DocumentRowProps {
  document: MemberDocument;
}

/** One document of the history. It expands to the checks recorded when it was verified. */
export function DocumentRow({ document }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const { current: isCurrent, expiryDate, issueDate, overriddenFlags, type } = document;
  const tone = STATUS_TONES[useExpiryStatus(expiryDate)];
  const color = isCurrent ? 'text' : 'textSecondary';
  const dates = [issueDate && formatDate(issueDate), formatExpiryDate(t, expiryDate)];

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Icon
          source={type === 'passport' ? BookUser : IdCard}
          color={isCurrent ? tone : color}
          size={24}
        />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <Typography font="mono" color={color}>
              {document.number}
            </Typography>
            {isCurrent && <Chip tone={tone} label={t('member.currentDocument')} />}
          </View>
          <Typography variant="caption" color="textSecondary">
            {t(`documentTypes.${type}`)} · {getCountryName(document.issuingCountry, language)}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {dates.filter(Boolean).join(' – ')}
          </Typography>
          {overriddenFlags && (
            <Typography variant="caption" color="warning">
              {t('member.flagsOverridden')}
            </Typography>
          )}
        </View>
        <Icon source={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          <CheckList descriptions={describeChecks(t, document.checks)} color="background" />
          <Typography variant="caption" color="textSecondary">
            {describeVerification(t, document)}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  titleLine: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  details: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
