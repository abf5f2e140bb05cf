import { UserEditor } from '@/components/users/UserEditor';

export default function CreateUser() {
  return <UserEditor />;
}
