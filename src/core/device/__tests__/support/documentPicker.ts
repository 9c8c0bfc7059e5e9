// Stands in for @react-native-documents/picker, with the errors that it documents.

export const documentPicker = {
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
};

export function dialogError(code) {
  return Object.assign(new Error(code), { code });
}
