import { StoreEditor } from '@/components/stores/StoreEditor';

export default function CreateStore() {
  return <StoreEditor />;
}
