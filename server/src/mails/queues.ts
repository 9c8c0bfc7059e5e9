import type { Notice } from '../notifications/news';
import { defineQueue } from '../platform/jobs/queue';

export interface NewsMailJob extends Notice {
  documentId: string;
}

export const newsMailQueue = defineQueue<NewsMailJob>('mail-document-news', {
  concurrency: 3,
});
