import { sealTasks } from './seal/tasks';

/** What `services.pdf.run` can do. Each takes one cloneable input. */
export const tasks = {
  ...sealTasks,
};
