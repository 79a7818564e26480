import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { EditorState, TextSelection } from '@/domain/authoring/formatting';
import type { LessonFormValues } from '@/domain/authoring/schemas';

export type TextEdit = (state: EditorState) => EditorState;

interface BodyEditor {
  selectionProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'>;
  applyEdit: (editText: TextEdit) => void;
}

export function useBodyEditor({
  getValues,
  setValue,
}: UseFormReturn<LessonFormValues>): BodyEditor {
  const selectionRef = useRef<TextSelection>(null);
  // Set only until the input has applied it: a controlled selection makes Android's cursor jump.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  function applyEdit(editText: TextEdit): void {
    const text = getValues('body');
    const selection = selectionRef.current ?? { start: text.length, end: text.length };
    const edited = editText({ text, selection });
    selectionRef.current = edited.selection;
    setValue('body', edited.text);
    setRequestedSelection(edited.selection);
  }

  return {
    applyEdit,
    selectionProps: {
      selection: requestedSelection,
      onSelectionChange({ nativeEvent }) {
        selectionRef.current = nativeEvent.selection;
        setRequestedSelection(undefined);
      },
    },
  };
}
