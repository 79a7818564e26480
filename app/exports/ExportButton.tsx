import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ExportProgressSheet } from './ExportProgressSheet';
import type { ExportTask } from './ExportTask';
import { useExport } from './useExport';

const EXPORT_ICON = 'export-variant';

/** Where the button goes: a screen header's actions, a RowGroup or a screen's footer. */
export type ExportButtonVariant = 'header' | 'row' | 'footer';

interface ExportButtonProps {
  label: string;
  task: ExportTask;
  variant?: ExportButtonVariant;
  rowIcon?: IconName;
  rowSubtitle?: string;
}

export function ExportButton({
  label,
  task,
  variant = 'header',
  rowIcon,
  rowSubtitle,
}: ExportButtonProps): ReactElement {
  const exportState = useExport();
  const onPress = (): void => exportState.startExport(task);
  return (
    <>
      {variant === 'header' && <IconButton icon={EXPORT_ICON} label={label} onPress={onPress} />}
      {variant === 'footer' && <Button icon={EXPORT_ICON} label={label} onPress={onPress} />}
      {variant === 'row' && (
        <ListRow
          title={label}
          subtitle={rowSubtitle}
          leading={rowIcon && <IconTile icon={rowIcon} />}
          trailing={<Icon name={EXPORT_ICON} color="textSecondary" />}
          accessibilityLabel={label}
          onPress={onPress}
        />
      )}
      <ExportProgressSheet state={exportState} />
    </>
  );
}
