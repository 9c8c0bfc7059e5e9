import { cleanPdf } from './clean/cleanPdf';
import { imagesToPdf } from './images/imagesToPdf';
import { mergePdfs } from './merge/mergePdfs';
import { prepareOfficeFile } from './office/prepareOfficeFile';
import { extractPage } from './pages/extractPage';
import { readPageText } from './pages/readPageText';
import { renderPage } from './pages/renderPage';
import { rehearse } from './rehearse';
import { sealTasks } from './seal/tasks';
import { findFieldGroups } from './suggest/findFieldGroups';

/** What `services.pdf.run` can do. Each takes one cloneable input. */
export const tasks = {
  cleanPdf,
  imagesToPdf,
  prepareOfficeFile,
  mergePdfs,
  renderPage,
  extractPage,
  readPageText,
  findFieldGroups,
  rehearse,
  ...sealTasks,
};
