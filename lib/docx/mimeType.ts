export const DOCX_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

/** Word 97–2003. */
export const DOC_MIME_TYPE = 'application/msword';
