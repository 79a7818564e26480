import {
  createContext,
  Fragment,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { ConfirmDialog, type ConfirmOptions } from '@/components/dialogs/ConfirmDialog';
import { PromptDialog, type PromptOptions } from '@/components/dialogs/PromptDialog';
import type { Option } from '@/components/Option';
import { OptionSheet } from '@/components/OptionSheet';

import { useRequiredContext } from './useRequiredContext';

interface ChooseOptions<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
}

interface Dialogs {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves with trimmed, non-empty text, or null when cancelled. */
  prompt: (options: PromptOptions) => Promise<string | null>;
  /** Resolves with the chosen value, or null when dismissed. */
  choose: <Value extends string>(options: ChooseOptions<Value>) => Promise<Value | null>;
}

interface QueuedDialog {
  id: number;
  element: ReactElement;
}

const DialogContext = createContext<Dialogs | null>(null);

function createDialogs(setQueue: Dispatch<SetStateAction<QueuedDialog[]>>): Dialogs {
  let nextId = 0;

  function openDialog<Result>(
    renderDialog: (close: (result: Result) => void) => ReactElement,
  ): Promise<Result> {
    const id = nextId++;
    return new Promise((resolve) => {
      const element = renderDialog((result) => {
        setQueue((queue) => queue.filter((dialog) => dialog.id !== id));
        resolve(result);
      });
      setQueue((queue) => [...queue, { id, element }]);
    });
  }

  return {
    confirm: (options) =>
      openDialog((close) => (
        <ConfirmDialog {...options} onConfirm={() => close(true)} onCancel={() => close(false)} />
      )),
    prompt: (options) =>
      openDialog((close) => (
        <PromptDialog {...options} onSubmit={close} onCancel={() => close(null)} />
      )),
    choose: (options) =>
      openDialog((close) => (
        <OptionSheet {...options} onSelect={close} onDismiss={() => close(null)} />
      )),
  };
}

/** Displays one dialog at a time, in the order of the requests. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<QueuedDialog[]>([]);
  const [dialogs] = useState(() => createDialogs(setQueue));
  const [currentDialog] = queue;
  return (
    <DialogContext value={dialogs}>
      {children}
      {currentDialog && <Fragment key={currentDialog.id}>{currentDialog.element}</Fragment>}
    </DialogContext>
  );
}

export function useDialog(): Dialogs {
  return useRequiredContext(DialogContext, 'DialogContext');
}
