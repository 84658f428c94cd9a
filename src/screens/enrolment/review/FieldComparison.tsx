import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { ValueRow } from '../../../components/layout/ValueRow';
import type { FieldName } from '../../../domain/document';

interface FieldComparisonProps {
  name: FieldName;
  storedValue: string;
  scannedValue: string;
}

export function FieldComparison({
  name,
  storedValue,
  scannedValue,
}: FieldComparisonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t(`fields.${name}`)}>
      <Card color="background">
        <ValueRow label={t('renewal.storedValue')} value={storedValue} />
        <ValueRow label={t('renewal.scannedValue')} value={scannedValue} />
      </Card>
    </Section>
  );
}
