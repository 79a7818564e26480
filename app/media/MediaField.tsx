import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame, type FieldRef } from '@/components/form/FieldFrame';
import { FieldMessage } from '@/components/form/FieldMessage';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useErrorMessage } from '@/components/useErrorMessage';
import { useFormatters } from '@/components/useFormatters';
import { spacing } from '@/config/theme';
import { useUserPreferences } from '@/contexts/PreferencesContext';
import { countLocalBytes } from '@/domain/media/files';
import { MAX_FILE_COUNT, MAX_FILE_MEGABYTES, MAX_VIDEO_SECONDS } from '@/domain/media/limits';
import { listAvailableSources } from '@/services/media/fileSources';
import { MediaPermissionState } from './MediaPermissionState';
import { SelectedFiles } from './SelectedFiles';
import { SourceButtons } from './SourceButtons';
import { useMediaCapture, type MediaCaptureOptions } from './useMediaCapture';
import { VideoRecorder } from './VideoRecorder';

const LIMITS = {
  maxFileCount: MAX_FILE_COUNT,
  maxMegabytes: MAX_FILE_MEGABYTES,
  maxSeconds: MAX_VIDEO_SECONDS,
};

interface MediaFieldProps extends MediaCaptureOptions {
  ref?: FieldRef;
  errorMessage?: string;
}

function WifiOnlySwitch({ uploadBytes }: { uploadBytes: number }): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const [preferences, updatePreferences] = useUserPreferences();
  return (
    <RowGroup>
      <SwitchRow
        title={t('media.wifiOnly')}
        subtitle={t('media.uploadSize', { size: formatFileSize(uploadBytes) })}
        value={preferences.uploadsOnWifiOnly}
        onChange={(uploadsOnWifiOnly) => updatePreferences({ uploadsOnWifiOnly })}
      />
    </RowGroup>
  );
}

/** The files of a form, with the controls that add and remove them within the limits of purpose. */
export function MediaField({ ref, errorMessage, ...options }: MediaFieldProps): ReactElement {
  const { purpose, files } = options;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const capture = useMediaCapture(options);
  const sources = listAvailableSources(purpose, files);
  const isFull = sources.length === 0;
  const limitsHint = isFull ? undefined : t(`media.limits.${purpose}`, LIMITS);
  const uploadBytes = countLocalBytes(files);
  return (
    <FieldFrame ref={ref} gap={spacing.small}>
      <SelectedFiles
        files={files}
        isFull={isFull}
        isDisabled={capture.isBusy}
        onRemove={capture.removeFile}
      />
      {capture.deniedPermission && <MediaPermissionState permission={capture.deniedPermission} />}
      {!isFull && (
        <SourceButtons sources={sources} isDisabled={capture.isBusy} onPress={capture.addFrom} />
      )}
      <FieldMessage
        errorMessage={capture.error ? getErrorMessage(capture.error) : errorMessage}
        hint={capture.isBusy ? t('media.preparing') : limitsHint}
      />
      {uploadBytes > 0 && <WifiOnlySwitch uploadBytes={uploadBytes} />}
      {capture.isRecorderOpen && (
        <VideoRecorder
          onRecorded={capture.addRecording}
          onError={capture.closeRecorder}
          onCancel={() => capture.closeRecorder()}
        />
      )}
    </FieldFrame>
  );
}
