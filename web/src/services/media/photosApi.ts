import type { Media, Project, UploadMediaResponse } from '@levelmark/core';
import { v4 as createId } from 'uuid';
import { baseApi, createFileForm, FILE_REQUEST_TIMEOUT_MS, settleQuery } from '../api/baseApi';
import type { AppThunk } from '../store';
import { createChange } from '../sync/createChange';
import { exchangeRecords } from '../sync/exchangeRecords';
import { encodePhoto } from './encodePhoto';

interface PhotoUpload {
  project: Project;
  file: File;
}

const filesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    uploadFile: build.mutation<UploadMediaResponse, { mediaId: string; file: Blob }>({
      query: ({ mediaId, file }) => ({
        url: 'media',
        method: 'POST',
        params: { mediaId },
        body: createFileForm(file),
        timeout: FILE_REQUEST_TIMEOUT_MS,
      }),
    }),
  }),
});

/** The server takes a file only for a media record that it has. Resolves to the record's id. */
function uploadPhoto({ project, file }: PhotoUpload): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const { jpeg, ...size } = await encodePhoto(file);
    const media: Media = {
      recordType: 'media',
      id: createId(),
      projectId: project.id,
      companyId: project.companyId,
      updatedAt: 0,
      deleted: false,
      kind: 'photo',
      contentType: 'image/jpeg',
      byteCount: jpeg.size,
      ...size,
    };
    await dispatch(exchangeRecords([createChange(getState().sync, media, Date.now())]));
    await dispatch(
      filesApi.endpoints.uploadFile.initiate({ mediaId: media.id, file: jpeg }, { track: false }),
    ).unwrap();
    await dispatch(exchangeRecords([], project.id));
    return media.id;
  };
}

export const { useUploadPhotoMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    uploadPhoto: build.mutation<string, PhotoUpload>({
      queryFn: (upload, { dispatch }) => settleQuery(dispatch, uploadPhoto(upload)),
    }),
  }),
});
