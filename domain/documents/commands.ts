import { deleteDocumentType, saveDocumentType, setDocumentTypeArchived } from './documentTypes';
import { rejectDocument, verifyDocument } from './reviewDocument';
import { uploadDocument } from './uploadDocument';

export const documentsCommands = {
  deleteDocumentType,
  rejectDocument,
  saveDocumentType,
  setDocumentTypeArchived,
  uploadDocument,
  verifyDocument,
};
