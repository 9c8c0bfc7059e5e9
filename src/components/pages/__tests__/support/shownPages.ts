import { screen, within } from '@testing-library/react-native';

/** The PDF views of a page, once its file is on the phone. */
export async function findPrintedPage(page) {
  const sheet = await screen.findByTestId(`page-${page}`);
  return within(sheet).findAllByTestId('pdf-page', {
    includeHiddenElements: true,
  });
}

export async function cachedPages(app, account) {
  const files = await app.device.files.list(`cache/${account.user.id}`);
  return files.filter(({ path }) => path.endsWith('.pdf')).length;
}
