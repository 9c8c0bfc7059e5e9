/** What the PDF workers do for sealing. */
export const sealTasks = {};
