// The part of @react-native-documents/picker that the adapters use.

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
export const isErrorWithCode = error => 'code' in error;
export const types = { allFiles: '*/*', images: 'image/*' };
export const keepLocalCopy = jest.fn();
export const pick = jest.fn();
