export type BackupErrorCode =
  | 'notBackup'
  | 'truncated'
  | 'altered'
  | 'newerFormat'
  | 'unsafeEntry'
  | 'corruptDatabase'
  | 'unreadableFile';

/** A file cannot be restored. `code` selects the message for the teacher. */
export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
  }
}
