export const prepareBarcodeReader = async (): Promise<void> => {};
