import { TillGate } from '@/components/lock/TillGate';
import { Workspace } from '@/components/navigation/Workspace';
import { useSession } from '@/stores/session';

export default function SignedInLayout() {
  const open = useSession((session) => session.open);
  return (
    open && (
      <TillGate key={open.till.session.tabletId} open={open}>
        <Workspace />
      </TillGate>
    )
  );
}
