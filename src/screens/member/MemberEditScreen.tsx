import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../redux/hooks';
import { selectMember } from '../../redux/selectors';
import { MemberEditor } from './MemberEditor';
import { MissingMember } from './MissingMember';

export function MemberEditScreen({ route }: ScreenProps<'MemberEdit'>): ReactElement {
  const member = useStoreSelector(state => selectMember(state, route.params.memberId));
  return member ? <MemberEditor member={member} /> : <MissingMember />;
}
