import {
  documentSchema,
  downloadDocumentEndpoint,
  type BinderDocument,
} from '@brf/contract/modules/documents';
import { UNSAVED_VERSION, versionSchema } from '@brf/contract/protocol/record-version';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { z } from 'zod';
import { useEndpointDownload } from '../../api/mutations.ts';
import { useMembership } from '../../api/session-context.ts';
import { useStoredValue } from '../../api/use-stored-value.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import type { LocalFile } from '../../device/files.ts';

const downloadsSchema = z.array(
  documentSchema.extend({ version: versionSchema.default(UNSAVED_VERSION) }),
);

export interface Downloads {
  /** The documents that are persisted on the phone. Undefined while loading. */
  documents: BinderDocument[] | undefined;
  /** Opens the persisted copy if there is one. A document's file never changes, so the copy is never outdated. */
  openDocument: (document: BinderDocument) => Promise<void>;
  addDownload: (document: BinderDocument) => Promise<void>;
  removeDownload: (document: BinderDocument) => Promise<void>;
}

/** A download takes the title and folder of its document in `listedDocuments`. */
export function useDownloads(listedDocuments?: BinderDocument[]): Downloads {
  const navigation = useNavigation();
  const { files } = useDeviceServices();
  const membership = useMembership();
  const downloadFile = useEndpointDownload(downloadDocumentEndpoint);
  const { value, storeValue } = useStoredValue('downloaded-documents', downloadsSchema);
  // Downloads overlap, so each one must extend the latest list and not the one it started with.
  const latestValue = useRef(value);
  useEffect(() => {
    latestValue.current = value;
  }, [value]);

  function getFileKey({ id }: BinderDocument): string {
    return `${membership.id}-${id}`;
  }

  function listOtherDownloads(document: BinderDocument): BinderDocument[] {
    return latestValue.current?.filter(({ id }) => id !== document.id) ?? [];
  }

  function storeDownloads(documents: BinderDocument[]): Promise<void> {
    latestValue.current = documents;
    return storeValue(documents);
  }

  const updateDownloads = useEffectEvent(() => {
    const storedDocuments = latestValue.current ?? [];
    const documents = storedDocuments.map(
      (stored) =>
        listedDocuments?.find(
          ({ id, version, file }) => id === stored.id && version > stored.version && file !== null,
        ) ?? stored,
    );
    if (documents.some((document, index) => document !== storedDocuments[index])) {
      void storeDownloads(documents);
    }
  });
  useEffect(() => {
    if (value && listedDocuments) {
      updateDownloads();
    }
  }, [value, listedDocuments]);

  function fetchFile({ id, file, title }: BinderDocument): Promise<LocalFile> {
    return downloadFile({ documentId: id }, file?.name ?? title);
  }

  return {
    documents:
      value === null
        ? []
        : value?.filter((document) => files.findPersistedFileUri(getFileKey(document)) !== null),
    async openDocument(document) {
      const uri = files.findPersistedFileUri(getFileKey(document));
      const file =
        uri === null || document.file === null
          ? await fetchFile(document)
          : { ...document.file, uri };
      navigation.navigate('FileViewer', { file });
    },
    async addDownload(document) {
      await files.persistFile(getFileKey(document), await fetchFile(document));
      await storeDownloads([document, ...listOtherDownloads(document)]);
    },
    async removeDownload(document) {
      files.deletePersistedFile(getFileKey(document));
      await storeDownloads(listOtherDownloads(document));
    },
  };
}
