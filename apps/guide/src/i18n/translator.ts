import type { Language } from '@trails/content';
import { cy as selectWelshPlural, en as selectEnglishPlural } from 'make-plural/cardinals';
import { cy } from './cy';
import { en } from './en';
import type { Message, MessageArguments } from './message-types';

export type MessageKey = keyof typeof en;

/** The key of a message that takes no values. */
export type PlainMessageKey = {
  [Key in MessageKey]: MessageArguments<(typeof en)[Key]> extends [] ? Key : never;
}[MessageKey];

/** Formats messages and units from bundled data, because devices lack Welsh `Intl` data. */
export interface Translator {
  language: Language;
  formatMessage<Key extends MessageKey>(key: Key, ...values: MessageArguments<(typeof en)[Key]>): string;
  formatDistance(distanceM: number): string;
  formatMinutes(minuteCount: number): string;
  formatBytes(byteCount: number): string;
}

const CATALOGUES: Record<Language, Record<MessageKey, Message>> = { cy, en };
const PLURAL_RULES = { cy: selectWelshPlural, en: selectEnglishPlural };
const NO_BREAK_SPACE = '\u00A0';

function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 5) * 5;
  return roundedM < 1000
    ? `${roundedM}${NO_BREAK_SPACE}m`
    : `${(distanceM / 1000).toFixed(1)}${NO_BREAK_SPACE}km`;
}

function formatBytes(byteCount: number): string {
  if (byteCount <= 999e3) return `${Math.ceil(byteCount / 1e3)}${NO_BREAK_SPACE}KB`;
  if (byteCount < 999.95e6) return `${(byteCount / 1e6).toFixed(1)}${NO_BREAK_SPACE}MB`;
  return `${(byteCount / 1e9).toFixed(1)}${NO_BREAK_SPACE}GB`;
}

function createTranslator(language: Language): Translator {
  function formatMessage(key: MessageKey, values: Record<string, string | number> = {}): string {
    const message = CATALOGUES[language][key];
    const template =
      typeof message === 'string'
        ? message
        : (message[PLURAL_RULES[language](values.count ?? 0)] ?? message.other);
    return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));
  }

  return {
    language,
    formatMessage: (key, ...[values]) => formatMessage(key, values),
    formatDistance,
    formatBytes,
    formatMinutes(minuteCount) {
      const hours = Math.floor(Math.round(minuteCount) / 60);
      const minutes = Math.round(minuteCount) % 60;
      const parts = [];
      if (hours > 0) parts.push(formatMessage('unit.hours', { hours }));
      if (minutes > 0 || hours === 0) parts.push(formatMessage('unit.minutes', { minutes }));
      return parts.join(' ');
    },
  };
}

const TRANSLATORS = { cy: createTranslator('cy'), en: createTranslator('en') };

export function getTranslator(language: Language): Translator {
  return TRANSLATORS[language];
}
