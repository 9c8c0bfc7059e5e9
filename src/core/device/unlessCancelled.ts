import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The document dialogs report a cancel as an error. This gives no results. */
export async function unlessCancelled<Result>(
  dialog: Promise<Result[]>,
): Promise<Result[]> {
  try {
    return await dialog;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
}
