import { useState } from 'react';

export interface SheetSubject<Subject> {
  /** It outlasts closing, so that text typed about it is there on reopening. */
  subject: Subject | undefined;
  isOpen: boolean;
  open: (subject: Subject) => void;
  close: () => void;
}

/** One sheet that serves every row of a list. */
export function useSheetSubject<Subject>(): SheetSubject<Subject> {
  const [subject, setSubject] = useState<Subject>();
  const [isOpen, setOpen] = useState(false);
  return {
    subject,
    isOpen,
    open: (next) => {
      setSubject(next);
      setOpen(true);
    },
    close: () => setOpen(false),
  };
}
