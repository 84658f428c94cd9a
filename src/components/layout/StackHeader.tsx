import type { ReactElement } from 'react';
import { useGoBack } from '../../hooks/use-go-back';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';

export function StackHeader(props: Omit<HeaderBarProps, 'onBack'>): ReactElement {
  return <HeaderBar {...props} onBack={useGoBack()} />;
}
