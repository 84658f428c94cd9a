import type { ReactElement } from 'react';
import type { CheckDescription } from '../../i18n/describe-checks';
import { Card } from '../layout/Card';
import { CheckRow } from './CheckRow';

interface CheckListProps {
  descriptions: CheckDescription[];
  color?: 'surface' | 'background';
}

export function CheckList({ descriptions, color }: CheckListProps): ReactElement {
  return (
    <Card color={color}>
      {descriptions.map(description => (
        <CheckRow key={description.check.code} description={description} />
      ))}
    </Card>
  );
}
