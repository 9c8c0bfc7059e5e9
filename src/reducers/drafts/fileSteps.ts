import type { UploadedFile } from '@paraph/domain/schemas/files';

import type { HttpClient } from '../../core/http/httpClient';
import { i18n } from '../../i18n';
import type { AppThunk } from '../types';
import { draftActions } from './draftsSlice';
import { refusalIn } from './refusals';
import { selectDraft } from './selectors';
import type { DraftSource, LocalDraft } from './types';

const POLL_INTERVAL_MS = 500;

async function converted(
  http: HttpClient,
  file: UploadedFile,
): Promise<UploadedFile> {
  let latest = file;
  while (latest.status === 'processing') {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    latest = await http.request({ url: `/files/${file.id}` });
  }
  return latest;
}

function recordOutcome(
  draftId: string,
  sourceId: string,
  call: Promise<UploadedFile>,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const change = await call.then(
      upload => ({ upload, refusal: null }),
      (error: unknown) => ({ upload: null, refusal: refusalIn(error).message }),
    );
    dispatch(draftActions.sourceChanged({ draftId, sourceId, change }));
  };
}

export function uploadSource(
  draftId: string,
  { id: sourceId, kind, parts }: DraftSource,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, http }) => {
    // Uploading a missing file would fail just as having no network does.
    const found = await Promise.all(
      parts.map(part => device.files.exists(part.path)),
    );
    if (found.includes(false)) {
      const change = { refusal: i18n.t('drafts:fileMissing') };
      dispatch(draftActions.sourceChanged({ draftId, sourceId, change }));
      return;
    }

    const turns = parts.map(part => part.turns).join(',');
    const upload = http.upload<UploadedFile>({
      url: kind === 'photos' ? `/files?turns=${turns}` : '/files',
      files: parts,
      onProgress: fraction =>
        dispatch(draftActions.uploadProgressed({ sourceId, fraction })),
    });
    await dispatch(recordOutcome(draftId, sourceId, upload)).finally(() =>
      dispatch(draftActions.uploadEnded({ sourceId })),
    );
  };
}

export function awaitConversion(
  draftId: string,
  sourceId: string,
  upload: UploadedFile,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { http }) =>
    dispatch(recordOutcome(draftId, sourceId, converted(http, upload)));
}

async function merged(
  http: HttpClient,
  files: UploadedFile[],
): Promise<UploadedFile> {
  const [first, second] = files;
  if (first && !second) {
    return first;
  }
  const file = await http.request<UploadedFile>({
    url: '/files/merge',
    method: 'POST',
    data: { fileIds: files.map(({ id }) => id) },
  });
  return converted(http, file);
}

export function mergeSources({
  id: draftId,
  sources,
}: LocalDraft): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http }) => {
    const files = sources.flatMap(source => source.upload ?? []);
    const outcome = await merged(http, files).then(
      file =>
        file.error === null
          ? draftActions.sourcesMerged({ draftId, file, now: Date.now() })
          : draftActions.mergeFailed({ draftId, message: file.error }),
      (error: unknown) =>
        draftActions.mergeFailed({
          draftId,
          message: refusalIn(error).message,
        }),
    );
    // The user may have chosen other files meanwhile.
    if (selectDraft(getState(), draftId)?.sources === sources) {
      dispatch(outcome);
    }
  };
}
