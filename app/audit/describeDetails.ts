import type { TFunction } from 'i18next';
import { createFormatters } from '@/components/useFormatters';
import { calendarDateSchema, timestampSchema } from '@/domain/common/schemas';
import type { JsonValue } from '@/domain/common/types';
import { englishMessages } from '@/locales/en';

type Details = Record<string, JsonValue>;
type Field = [name: string, value: JsonValue];

interface LabelledValue {
  label: string;
  value: string;
}

interface DetailSection {
  title: string;
  rows: LabelledValue[];
}

/** Only fields with a label are shown, in the order of their labels. Ids and hashes have none. */
const FIELD_NAMES = Object.keys(englishMessages.audit.fields);

/** The locale key under which the values of an enum field are translated. */
const VALUE_KEY_BY_FIELD: Record<string, string> = {
  role: 'common.roles',
  previousRole: 'common.roles',
  kind: 'common.moduleKinds',
  status: 'audit.values',
  previousStatus: 'audit.values',
  outcome: 'audit.values',
  type: 'audit.values',
  mutedNotificationKinds: 'audit.values',
};

function isObject(value: JsonValue): value is Details {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isObjectList(value: JsonValue): value is Details[] {
  return Array.isArray(value) && value.length > 0 && value.every(isObject);
}

function listFields(details: Details): Field[] {
  return FIELD_NAMES.map((name): Field => [name, details[name] ?? '']).filter(
    ([, value]) => value !== '',
  );
}

function getLabel(t: TFunction, name: string): string {
  return t(`audit.fields.${name}`, { defaultValue: name });
}

function formatText(t: TFunction, name: string, text: string): string {
  const { formatDate, formatTimestamp } = createFormatters(t);
  if (name in VALUE_KEY_BY_FIELD) {
    return t(`${VALUE_KEY_BY_FIELD[name]}.${text}`, { defaultValue: text });
  }
  if (calendarDateSchema.safeParse(text).success) {
    return formatDate(text);
  }
  return timestampSchema.safeParse(text).success ? formatTimestamp(text) : text;
}

function formatValue(t: TFunction, [name, value]: Field): string {
  const { formatDuration, formatNumber } = createFormatters(t);
  if (Array.isArray(value)) {
    return value.map((item) => formatValue(t, [name, item])).join(', ') || t('common.none');
  }
  switch (typeof value) {
    case 'string':
      return formatText(t, name, value);
    case 'number':
      return /minutes$/i.test(name) ? formatDuration(value) : formatNumber(value);
    case 'boolean':
      return t(value ? 'common.yes' : 'common.no');
    default:
      return JSON.stringify(value);
  }
}

function describeField(t: TFunction, field: Field): LabelledValue {
  return { label: getLabel(t, field[0]), value: formatValue(t, field) };
}

/** Puts a list item on one row: "Thandi Mokoena" with "Present · Before: Absent". */
function describeListItem(t: TFunction, item: Details): LabelledValue {
  const [nameField, mainField, ...otherFields] = listFields(item).map((field) =>
    describeField(t, field),
  );
  const otherTexts = otherFields.map(({ label, value }) => `${label}: ${value}`);
  return { label: nameField?.value ?? '', value: [mainField?.value, ...otherTexts].join(' · ') };
}

/** Returns a section for each list, such as the marks of a register, then one of plain values. */
export function describeDetails(t: TFunction, details: Details): DetailSection[] {
  const mainSection: DetailSection = { title: t('audit.event.details'), rows: [] };
  const listSections: DetailSection[] = [];
  for (const [name, value] of listFields(details)) {
    if (isObjectList(value)) {
      listSections.push({
        title: getLabel(t, name),
        rows: value.map((item) => describeListItem(t, item)),
      });
    } else {
      mainSection.rows.push(describeField(t, [name, value]));
    }
  }
  return [...listSections, mainSection].filter(({ rows }) => rows.length > 0);
}
