import { readStore } from '@point-sale/till/business/stores';
import { useLocalSearchParams } from 'expo-router';
import { Loaded } from '@/components/shared/Loaded';
import { StoreEditor } from '@/components/stores/StoreEditor';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function EditStore() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useTillQuery(readStore, id)}>
      {(store) => <StoreEditor key={store.id} store={store} />}
    </Loaded>
  );
}
