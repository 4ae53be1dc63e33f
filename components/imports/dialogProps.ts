import type { ImportChanges, ImportPreview } from '@club-scoreboard/core';

export interface ChangeDialogProps {
  preview: ImportPreview;
  changes: ImportChanges;
  onChange: (changes: ImportChanges) => void;
  onClose: () => void;
}
