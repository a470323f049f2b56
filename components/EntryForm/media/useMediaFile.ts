import { useEffect, useState } from 'react';

import { useAction, type Action } from '@/components/ui/useAction';
import { useQuery } from '@/context/useQuery';
import { useSync, useWorkspace } from '@/context/WorkspaceContext';
import { attachmentsByKeys } from '@/db/attachments';
import type { UploadState } from '@/models/media';
import type { MediaItem } from '@/models/values';

/** `remote` is on the server alone, and `missing` is nowhere. */
export type FileState = UploadState | 'remote' | 'downloading' | 'missing';

export interface MediaFile {
  /** Null until the phone has looked. */
  state: FileState | null;
  uri: string | null;
  /** From 0 to 1, while it moves either way. */
  fraction: number | null;
  download: Action;
}

export function useMediaFile(entryId: string, item: MediaItem): MediaFile {
  const { attachments } = useWorkspace();
  const { remoteKey, kind, mimeType, sizeBytes } = item;
  const [uri, setUri] = useState<string | null>();
  const [downloaded, setDownloaded] = useState(0);
  const uploaded = useSync(({ upload }) =>
    upload?.attachmentId === remoteKey ? upload.fraction : null,
  );
  const { data: rows } = useQuery((sql) => attachmentsByKeys(sql, [remoteKey]), [remoteKey]);

  useEffect(() => {
    attachments.localUri({ remoteKey, kind, mimeType, sizeBytes }).then(setUri, () => setUri(null));
  }, [attachments, kind, mimeType, remoteKey, sizeBytes]);

  const download = useAction(async () => {
    setDownloaded(0);
    setUri(await attachments.download(entryId, item, setDownloaded));
  });

  function stateOf(): FileState | null {
    if (uri === undefined || !rows) return null;
    if (uploaded !== null) return 'uploading';
    if (download.busy) return 'downloading';
    const uploadState = rows[0]?.uploadState ?? 'done';
    if (uri) return uploadState;
    return uploadState === 'done' ? 'remote' : 'missing';
  }

  return {
    state: stateOf(),
    uri: uri ?? null,
    fraction: download.busy ? downloaded : uploaded,
    download,
  };
}
