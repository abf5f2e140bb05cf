import { router } from 'expo-router';

export const startInvoice = (deliveryIds: readonly string[]) =>
  router.push({ pathname: '/invoices/create', params: { deliveries: deliveryIds.join() } });
