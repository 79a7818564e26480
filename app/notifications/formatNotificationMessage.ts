import type { TFunction } from 'i18next';
import { createFormatters } from '@/components/useFormatters';
import { calendarDateSchema, timestampSchema } from '@/domain/common/schemas';
import type { Notification } from '@/domain/notifications/types';

/** A messageKey that this release does not know gives the name of the notification's kind. */
export function formatNotificationMessage(
  { kind, messageKey, messageParams }: Notification,
  t: TFunction,
): string {
  const { formatDay, formatTimestamp } = createFormatters(t);

  function formatParam(value: string | number): string | number {
    if (calendarDateSchema.safeParse(value).success) return formatDay(String(value));
    return timestampSchema.safeParse(value).success ? formatTimestamp(String(value)) : value;
  }

  const [area, name] = messageKey.split('.');
  const params = Object.fromEntries(
    Object.entries(messageParams).map(([key, value]) => [key, formatParam(value)]),
  );
  return t(`${area}.notifications.${name}`, {
    ...params,
    defaultValue: t(`notifications.kinds.${kind}`),
  });
}
