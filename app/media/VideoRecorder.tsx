import { CameraView, type CameraRecordingOptions } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/components/useTheme';
import { radii, sizes } from '@/config/theme';
import { AppError } from '@/domain/common/errors';
import { findFileTypeByName } from '@/domain/media/fileTypes';
import { MAX_FILE_BYTES, MAX_VIDEO_SECONDS } from '@/domain/media/limits';
import type { PickedFile } from '@/services/files/FileServices';
import { FullScreenFrame } from './FullScreenFrame';

// With its sound, a video of MAX_VIDEO_SECONDS is about 40 MB.
const VIDEO_BITS_PER_SECOND = 2_500_000;
// The recorder appends the video's index after it reaches maxFileSize.
const FILE_SIZE_MARGIN_BYTES = 2 * 1024 * 1024;

const RECORDING_OPTIONS: CameraRecordingOptions = {
  maxDuration: MAX_VIDEO_SECONDS,
  maxFileSize: MAX_FILE_BYTES - FILE_SIZE_MARGIN_BYTES,
  // iOS ignores videoBitrate without a codec. Every Android phone plays H.264.
  codec: 'avc1',
};

interface VideoRecorderProps {
  onRecorded: (file: PickedFile) => void;
  onError: (error: AppError) => void;
  onCancel: () => void;
}

function formatSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

function describeRecording(uri: string): PickedFile {
  const contentType = findFileTypeByName(uri)?.contentType ?? 'video/mp4';
  return { uri, name: 'Video', contentType, sizeBytes: null, durationMs: null };
}

/** Records in the app, because the system's camera cannot limit the bitrate on Android. */
export function VideoRecorder({ onRecorded, onError, onCancel }: VideoRecorderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cameraRef = useRef<CameraView>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'recording'>('starting');
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isRecording = status === 'recording';
  // The screen timeout would otherwise end a long recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function reportError({ message }: { message: string }): void {
    onError(new AppError('media.recording_failed', message));
  }

  function startRecording(): void {
    setStatus('recording');
    cameraRef.current
      ?.recordAsync(RECORDING_OPTIONS)
      .then(
        (video) => (video ? onRecorded(describeRecording(video.uri)) : onCancel()),
        reportError,
      );
  }

  function stopRecording(): void {
    cameraRef.current?.stopRecording();
  }

  return (
    <FullScreenFrame
      title={`${formatSeconds(elapsedSeconds)} / ${formatSeconds(MAX_VIDEO_SECONDS)}`}
      // Closing keeps what has been recorded.
      onClose={isRecording ? stopRecording : onCancel}
      controls={
        <>
          <View style={styles.spacer} />
          <Touchable
            aria-label={t(isRecording ? 'media.recorder.stop' : 'media.recorder.start')}
            disabled={status === 'starting'}
            onPress={isRecording ? stopRecording : startRecording}
            style={[styles.shutter, { borderColor: colors.onMedia }]}
          >
            <View
              style={[
                isRecording ? styles.stopMark : styles.startMark,
                { backgroundColor: colors.accent },
              ]}
            />
          </Touchable>
          <IconButton
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'media.recorder.torchOff' : 'media.recorder.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </>
      }
    >
      <CameraView
        ref={cameraRef}
        mode="video"
        videoQuality="720p"
        videoBitrate={VIDEO_BITS_PER_SECOND}
        enableTorch={isTorchOn}
        onCameraReady={() => setStatus((current) => (current === 'starting' ? 'ready' : current))}
        onMountError={reportError}
        onRecordingProgress={({ duration }) => setElapsedSeconds(duration)}
        style={StyleSheet.absoluteFill}
      />
    </FullScreenFrame>
  );
}

const styles = StyleSheet.create({
  spacer: { width: sizes.touchTarget },
  shutter: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radii.pill,
  },
  startMark: { width: 58, height: 58, borderRadius: radii.pill },
  stopMark: { width: 30, height: 30, borderRadius: 6 },
});
