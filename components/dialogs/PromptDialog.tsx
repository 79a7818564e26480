import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import { TextField } from '../form/TextField';
import { useZodForm } from '../form/useZodForm';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

export interface PromptOptions extends ConfirmOptions {
  label: string;
  maxLength: number;
  initialValue?: string;
  isMultiline?: boolean;
}

interface PromptDialogProps extends PromptOptions {
  onSubmit: (text: string) => void;
  onCancel: () => void;
}

export function PromptDialog({
  label,
  maxLength,
  initialValue = '',
  isMultiline = true,
  onSubmit,
  ...dialogProps
}: PromptDialogProps): ReactElement {
  const schema = z.object({
    text: z.string().check(z.trim(), z.minLength(1), z.maxLength(maxLength)),
  });
  const { control, handleSubmit } = useZodForm(schema, { text: initialValue });
  return (
    <ConfirmDialog
      {...dialogProps}
      isDismissable={false}
      onConfirm={handleSubmit(({ text }) => onSubmit(text))}
    >
      <TextField control={control} name="text" label={label} multiline={isMultiline} autoFocus />
    </ConfirmDialog>
  );
}
