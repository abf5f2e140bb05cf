import { readUserToEdit } from '@point-sale/till/access/users';
import { useLocalSearchParams } from 'expo-router';
import { Loaded } from '@/components/shared/Loaded';
import { UserEditor } from '@/components/users/UserEditor';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function EditUser() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useTillQuery(readUserToEdit, id)}>
      {(user) => <UserEditor key={user.id} user={user} />}
    </Loaded>
  );
}
