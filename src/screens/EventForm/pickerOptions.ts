import moment from 'moment-timezone';
import type {Option} from '../../components/sheets/OptionSheet';
import {CURRENCY_NAMES, findCurrencySymbol} from '../../domain/currency';
import {normalizeName} from '../../domain/search/normalizeName';
import {joinDetails} from '../../utils/formatText';
import {formatInZone} from '../../utils/formatTime';

export type PickerOption = Option<string> & {
  /** Searched, in addition to the label and the detail. */
  keywords?: string;
};

export function buildCurrencyOption(code: string): PickerOption {
  return {
    value: code,
    label: CURRENCY_NAMES[code] ?? code,
    detail: joinDetails(code, findCurrencySymbol(code)),
  };
}

export function listCurrencyOptions() {
  return sortByLabel(Object.keys(CURRENCY_NAMES).map(buildCurrencyOption));
}

/** The offset is the one that applies at `timestamp`. */
export function buildTimeZoneOption(
  timeZone: string,
  timestamp: string,
): PickerOption {
  const offset = formatInZone(timestamp, timeZone, 'Z')
    .replace(':00', '')
    .replace(/^(.)0/, '$1');
  return {
    value: timeZone,
    label: timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' '),
    detail: offset === '+0' ? 'GMT' : `GMT${offset}`,
    keywords: `${timeZone} ${formatInZone(timestamp, timeZone, 'z')}`,
  };
}

/** Omits the database's aliases and fixed offsets, which belong to no country. */
export function listTimeZoneOptions(timestamp: string) {
  const timeZones = new Set(
    moment.tz.countries().flatMap(code => moment.tz.zonesForCountry(code)),
  ).add('UTC');
  return sortByLabel(
    [...timeZones].map(timeZone => buildTimeZoneOption(timeZone, timestamp)),
  );
}

/** Keeps the options in which each word of `query` is the prefix of a word. */
export function filterOptions(options: readonly PickerOption[], query: string) {
  const prefixes = splitWords(query);
  return options.filter(({label, detail, keywords}) => {
    const words = splitWords([label, detail, keywords].join(' '));
    return prefixes.every(prefix =>
      words.some(word => word.startsWith(prefix)),
    );
  });
}

function splitWords(text: string) {
  return normalizeName(text).separated.split(' ');
}

function sortByLabel(options: PickerOption[]) {
  return options.sort((first, second) =>
    first.label.toLowerCase() < second.label.toLowerCase() ? -1 : 1,
  );
}
