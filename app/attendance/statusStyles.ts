import type { IconName } from '@/components/Icon';
import type { Tone } from '@/config/theme';
import type { AttendanceStatus } from '@/domain/attendance/types';

export const STATUS_STYLES: Record<AttendanceStatus | 'unmarked', { tone: Tone; icon: IconName }> =
  {
    present: { tone: 'success', icon: 'check' },
    absent: { tone: 'error', icon: 'close' },
    late: { tone: 'warning', icon: 'clock-outline' },
    excused: { tone: 'info', icon: 'minus' },
    unmarked: { tone: 'neutral', icon: 'circle-outline' },
  };
