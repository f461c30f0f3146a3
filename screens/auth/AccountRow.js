import { Avatar, ListGroup, ListRow } from '../../components';
import { useMe } from '../../hooks/account';

/** Names the account that a status screen is about. */
export function AccountRow() {
  const me = useMe();
  if (!me) return null;
  return (
    <ListGroup>
      <ListRow leading={<Avatar name={me.fullName} />} title={me.fullName} subtitle={me.email} />
    </ListGroup>
  );
}
