import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { listUnfilledPlaceholders } from '../../domain/forms/business-form';
import { countCharacters, FIELD_ERRORS, MAX_NOTICE_LENGTH } from '../../domain/forms/validation';
import { useConfirmation } from '../../hooks/use-confirmation';
import { useFormField } from '../../hooks/use-form-field';
import { useLanguage } from '../../hooks/use-language';
import { describeFieldError } from '../../i18n/describe-field-error';
import { buildNoticeTemplate, NOTICE_PLACEHOLDERS } from '../../i18n/notice-templates';
import { TEXT_VARIANTS } from '../../themes/typography';
import type { FieldMessage } from '../inputs/Field';
import { TextField } from '../inputs/TextField';
import { Typography } from '../text/Typography';

interface NoticeFieldProps {
  businessName: string;
}

export function NoticeField({ businessName }: NoticeFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const askConfirmation = useConfirmation();
  const { errorMessage, onChange, ref, value } = useFormField(
    'privacyNoticeText',
    t('notice.label'),
  );
  const placeholderWarning: FieldMessage | undefined =
    listUnfilledPlaceholders(value, NOTICE_PLACEHOLDERS).length > 0
      ? { tone: 'warning', text: describeFieldError(t, FIELD_ERRORS.unfilledPlaceholder, value) }
      : undefined;

  function confirmReplacement(): Promise<boolean> {
    return askConfirmation({
      title: t('notice.replaceTitle'),
      message: t('notice.replaceMessage'),
      confirmLabel: t('notice.replace'),
      isDestructive: true,
    });
  }

  async function applyTemplate(): Promise<void> {
    if (value.trim() === '' || (await confirmReplacement())) {
      onChange(buildNoticeTemplate(language, businessName));
    }
  }

  return (
    <View style={styles.container}>
      <TextField
        ref={ref}
        label={t('notice.label')}
        action={{ label: t('notice.useTemplate'), onPress: applyTemplate }}
        message={errorMessage ?? placeholderWarning}
        value={value}
        onChangeText={onChange}
        autoCapitalize="sentences"
        autoCorrect
        multiline
        containerStyle={styles.container}
        style={[TEXT_VARIANTS.body, styles.input]}
      />
      <View style={styles.caption}>
        <Typography variant="caption" color="textSecondary">
          {t('notice.hint')}
        </Typography>
        <Typography variant="caption" color="textSecondary" style={styles.counter}>
          {t('notice.counter', { length: countCharacters(value), maxLength: MAX_NOTICE_LENGTH })}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  // An explicit height makes a long notice scroll inside the field, which keeps the caret visible.
  input: {
    flexGrow: 1,
    height: 160,
    paddingBottom: SPACING.md,
    paddingTop: SPACING.md,
    verticalAlign: 'top',
  },
  caption: { flexDirection: 'row', gap: SPACING.sm, justifyContent: 'space-between', marginTop: 6 },
  counter: { flexShrink: 0 },
});
